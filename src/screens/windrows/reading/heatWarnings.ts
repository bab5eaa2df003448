import type {Reading} from '../../../../domain/log';
import {overheatedReading} from '../../../../domain/overheating';
import {overheatingLabel} from '../../../services/warnings/notices';
import type {WindrowState} from '../../../utils/windrowState';

export type Measured = {windrow: WindrowState; readings: Reading[]};

/** A sentence for each set that is too hot, for the person who took it. */
export const heatWarnings = (sets: Measured[], overheatC: number): string[] =>
  sets.flatMap(({windrow, readings}) => {
    const hottest = overheatedReading(readings, overheatC);
    return hottest ? overheatingLabel(windrow.placeName, hottest.tempC) : [];
  });
