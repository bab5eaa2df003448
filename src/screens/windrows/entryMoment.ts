import {dayLabel} from '../../../domain/days';
import {type Instant, instantField} from '../../../domain/fields';
import {dayOnPhone} from '../../utils/phoneTime';
import type {WindrowState} from '../../utils/windrowState';

const problemWith = (at: Instant, windrows: WindrowState[]) => {
  if (Date.parse(at) > Date.now()) {
    return 'This is in the future. Pick an earlier date or time';
  }
  const unbuilt = windrows.find(({builtAt}) => dayOnPhone(at) < builtAt);
  return (
    unbuilt &&
    `This is before ${unbuilt.name} was built, on ${dayLabel(unbuilt.builtAt)}`
  );
};

/** When an entry for these windrows may be dated. The server checks this too, but its answer may be hours away. */
export const entryMomentField = (windrows: WindrowState[]) =>
  instantField.superRefine((at, context) => {
    const message = problemWith(at, windrows);
    if (message) {
      context.addIssue({code: 'custom', message});
    }
  });
