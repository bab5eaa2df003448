import {StyleSheet, View} from 'react-native';
import type {ColourName} from '../theme/palettes';
import {usePalette} from '../theme/usePalette';

type Props = {
  /** Without one, a screen reader skips the bar. */
  label?: string;
  value: number;
  max: number;
  colour: ColourName;
};

/** A bar that is filled as far as `value` is of `max`. */
export const Meter = ({label, value, max, colour}: Props) => {
  const palette = usePalette();
  const percent = Math.min(100, Math.round((100 * value) / max));
  return (
    <View
      accessible={label !== undefined}
      role="meter"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: palette.border}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: palette[colour]},
          value > 0 && styles.neverEmpty,
        ]}
      />
    </View>
  );
};

const thickness = 8;

const styles = StyleSheet.create({
  bar: {height: thickness, borderRadius: thickness / 2},
  neverEmpty: {minWidth: thickness},
});
