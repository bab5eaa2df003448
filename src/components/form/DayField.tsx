import {addDays} from 'date-fns/addDays';
import {endOfToday} from 'date-fns/endOfToday';
import {parseISO} from 'date-fns/parseISO';
import type {FieldValues} from 'react-hook-form';
import {dayLabel} from '../../../domain/days';
import {dayOnPhone} from '../../utils/phoneTime';
import {DateButton} from './DateButton';
import {type FieldProps, useField} from './useField';

type Props<Typed extends FieldValues, Clean> = FieldProps<Typed, Clean> & {
  /** How far past today the day may lie. */
  daysAhead?: number;
};

export const DayField = <Typed extends FieldValues, Clean>(
  props: Props<Typed, Clean>,
) => {
  const {label, hint, icon = 'event', daysAhead = 0} = props;
  const {value, error, onChange} = useField(props);
  return (
    <DateButton
      label={label}
      hint={hint}
      icon={icon}
      error={error}
      text={dayLabel(value)}
      mode="date"
      value={parseISO(value)}
      maximumDate={addDays(endOfToday(), daysAhead)}
      onPick={picked => onChange(dayOnPhone(picked))}
    />
  );
};
