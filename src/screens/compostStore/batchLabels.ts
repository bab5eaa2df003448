import {
  analysisValues,
  type BatchDraft,
  type BatchSummary,
  grainLabel,
  type SourceWindrow,
} from '../../../domain/batches';
import {decimalLabel, quantityLabel} from '../../../domain/quantities';

const notEntered = '–';

const valueLabel = (value: number | null, unit: string) =>
  value === null ? notEntered : `${decimalLabel(value)} ${unit}`.trim();

/** Finished compost · 0–15 mm */
const productLabel = ({qualityClass, grainMm}: BatchDraft): string =>
  [qualityClass ?? 'No class yet', grainMm && grainLabel(grainMm)]
    .filter(Boolean)
    .join(' · ');

/** A batch in a list. */
export const batchRow = (batch: BatchSummary) => ({
  title: batch.code,
  detail: productLabel(batch),
  figure: quantityLabel(batch.remainingT, 't'),
});

/** All that a declaration fixes, as label and value. */
export const qualityFacts = ({
  qualityClass,
  grainMm,
  analysis,
}: BatchDraft): [string, string][] => [
  ['Quality class', qualityClass ?? notEntered],
  ['Grain size', grainMm ? grainLabel(grainMm) : notEntered],
  ...analysisValues.map(({key, name, unit}): [string, string] => [
    name,
    valueLabel(analysis[key], unit),
  ]),
];

/** Names the windrows whose records fall short, if any do. */
export const shortfallLabel = (windrows: SourceWindrow[]) => {
  const names = windrows
    .filter(each => !each.hygiene.met)
    .map(({name}) => name);
  return names.length > 0
    ? `The records of ${names.join(', ')} do not meet the hygiene profile. You can still confirm hygiene, but the data sheet will name no profile.`
    : undefined;
};
