import {StyleSheet, View} from 'react-native';
import {usePalette} from '../theme/usePalette';
import {Touch} from './Touch';
import {Body} from './Type';

export type Options<Value extends string> = {
  values: readonly Value[];
  labels: Record<Value, string>;
};

type Props<Value extends string> = Options<Value> & {
  label: string;
  value: Value | null;
  onChange: (value: Value) => void;
};

/** One of a few choices, all in sight and each a single tap. */
export const Segments = <Value extends string>({
  label,
  values,
  labels,
  value,
  onChange,
}: Props<Value>) => {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, {backgroundColor: palette.neutralTint}]}>
      {values.map(option => (
        <Touch
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            option === value && {backgroundColor: palette.primary},
          ]}>
          <Body bold centred colour={option === value ? 'onFill' : 'text'}>
            {labels[option]}
          </Body>
        </Touch>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  group: {flexDirection: 'row', borderRadius: 8},
  segment: {flexGrow: 1, flexShrink: 1, borderRadius: 8, paddingHorizontal: 6},
});
