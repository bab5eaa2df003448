import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../theme/usePalette';
import {useColumnStyle} from './ScrollScreen';

/** Holds a screen's main actions under the thumb, below whatever scrolls. */
export const BottomBar = ({children}: PropsWithChildren) => {
  const {card, border} = usePalette();
  return (
    <View style={[styles.bar, {backgroundColor: card, borderColor: border}]}>
      <View style={useColumnStyle()}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({bar: {borderTopWidth: 1}});
