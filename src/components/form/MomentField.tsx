import {endOfToday} from 'date-fns/endOfToday';
import {min} from 'date-fns/min';
import {parseISO} from 'date-fns/parseISO';
import {set} from 'date-fns/set';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {dayLabel} from '../../../domain/days';
import {sizes} from '../../theme/sizes';
import {dayOnPhone, timeLabel} from '../../utils/phoneTime';
import {DateButton} from './DateButton';
import {FieldFrame} from './FieldFrame';
import {type FieldProps, useField} from './useField';

const withDayOf = (picked: Date, moment: Date) =>
  set(moment, {
    year: picked.getFullYear(),
    month: picked.getMonth(),
    date: picked.getDate(),
  });

const withTimeOf = (picked: Date, moment: Date) =>
  set(moment, {
    hours: picked.getHours(),
    minutes: picked.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });

/** Holds an instant: its day stands under `label`, with "Time" beside it. */
export const MomentField = <Typed extends FieldValues, Clean>(
  props: FieldProps<Typed, Clean>,
) => {
  const {label, hint, icon = 'event'} = props;
  const {value, error, onChange} = useField(props);
  const {fontScale} = useWindowDimensions();
  const moment = parseISO(value);
  return (
    <FieldFrame hint={hint} error={error}>
      <View style={styles.pair}>
        <View style={[styles.day, {flexBasis: widths.day * fontScale}]}>
          <DateButton
            label={label}
            icon={icon}
            text={dayLabel(dayOnPhone(moment))}
            mode="date"
            // A wrong clock may have left a day that the picker cannot show.
            value={min([moment, new Date()])}
            maximumDate={endOfToday()}
            onPick={day => onChange(withDayOf(day, moment).toISOString())}
          />
        </View>
        <View style={[styles.time, {flexBasis: widths.time * fontScale}]}>
          <DateButton
            label="Time"
            icon="schedule"
            text={timeLabel(value)}
            mode="time"
            value={moment}
            onPick={time => onChange(withTimeOf(time, moment).toISOString())}
          />
        </View>
      </View>
    </FieldFrame>
  );
};

const widths = {day: 172, time: 120};

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: sizes.gap,
    // Takes back the two buttons' own margin, since the frame adds one.
    marginBottom: -6,
  },
  day: {flexGrow: 3, flexShrink: 1},
  time: {flexGrow: 2},
});
