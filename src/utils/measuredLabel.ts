import {type Measure, measureLabels} from '../../domain/log';
import {decimalLabel} from '../../domain/quantities';

/** 64.2 °C, 12.0 % */
export const measuredLabel = (measure: Measure, value: number): string =>
  `${decimalLabel(value)} ${measureLabels[measure].unit}`;
