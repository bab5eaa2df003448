import {useState} from 'react';
import {today} from '../../../utils/phoneTime';
import {
  type PlaceState,
  windrowsOn,
  type WindrowState,
} from '../../../utils/windrowState';
import {isMeasuredOn} from '../windrowFacts';
import type {Measured} from './heatWarnings';

export type Round = {
  active: WindrowState[];
  ahead: WindrowState[];
  measured: Measured[];
  skipped: WindrowState[];
};

const roundOver = (places: PlaceState[]): Round => {
  const active = windrowsOn(places);
  const due = active.filter(windrow => !isMeasuredOn(windrow, today()));
  const ahead = due.length > 0 ? due : active;
  return {active, ahead, measured: [], skipped: []};
};

/** The route is fixed at the start, so that no refresh swaps the windrow under the probe. */
export const useRound = (places: PlaceState[]) => {
  const [round, setRound] = useState(() => roundOver(places));
  const [current, ...ahead] = round.ahead;
  return {
    round,
    current,
    addMeasured: (set: Measured) =>
      setRound({...round, ahead, measured: [...round.measured, set]}),
    skip: (windrow: WindrowState) =>
      setRound({...round, ahead, skipped: [...round.skipped, windrow]}),
    returnToSkipped: () =>
      setRound({...round, ahead: round.skipped, skipped: []}),
  };
};
