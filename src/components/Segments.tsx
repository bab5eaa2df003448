import {StyleSheet, View} from 'react-native';
import {sizes} from '../theme/sizes';
import {usePalette} from '../theme/usePalette';
import {Touch} from './Touch';
import {Body, Detail} from './Type';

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
  const Label = values.length > 3 ? Detail : Body;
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
          <Label
            bold
            centred
            maxFontSizeMultiplier={sizes.maxTightTextScale}
            colour={option === value ? 'onFill' : 'text'}>
            {labels[option]}
          </Label>
        </Touch>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  group: {flexDirection: 'row', borderRadius: 8},
  segment: {flex: 1, borderRadius: 8, paddingHorizontal: 4},
});
