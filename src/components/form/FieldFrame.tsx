import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Detail} from '../Type';

export type FieldFrameProps = PropsWithChildren<{
  label?: string;
  hint?: string;
  error?: string;
}>;

/** A field's label above it, and its error or hint below. */
export const FieldFrame = ({label, hint, error, children}: FieldFrameProps) => {
  const note = error ?? hint;
  return (
    <View style={styles.frame}>
      {label !== undefined && (
        <Detail bold colour="text">
          {label}
        </Detail>
      )}
      {children}
      {note !== undefined && (
        <Detail
          aria-live="polite"
          colour={error ? 'errorText' : 'secondaryText'}>
          {note}
        </Detail>
      )}
    </View>
  );
};

const styles = StyleSheet.create({frame: {gap: 4, marginBottom: 6}});
