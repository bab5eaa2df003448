import {positionLabels} from '../../../domain/log';
import type {Warning} from '../../../domain/overheating';
import type {Notice} from '../../types/device';
import {measuredLabel} from '../../utils/measuredLabel';

const maxNoticesAtOnce = 5;

export const heatLabel = ({tempC}: Warning) => measuredLabel('tempC', tempC);

export const overheatingLabel = (placeName: string, tempC: number) =>
  `${placeName} is overheating: ${measuredLabel('tempC', tempC)}`;

/** Middle, above 75 °C */
export const breachLabel = ({position, thresholdC}: Warning) =>
  `${positionLabels[position]}, above ${thresholdC} °C`;

const noticeOf = (warning: Warning): Notice => ({
  id: warning.readingId,
  windrowId: warning.windrowId,
  title: overheatingLabel(warning.placeName, warning.tempC),
  body: `${warning.windrowName} · ${breachLabel(warning)}`,
});

const summaryOf = (warnings: Warning[]): Notice => {
  const hottest = warnings.reduce((a, b) => (b.tempC > a.tempC ? b : a));
  return {
    ...noticeOf(hottest),
    title: `${warnings.length} new overheating warnings`,
    body: `The hottest is ${hottest.placeName}, at ${heatLabel(hottest)}`,
  };
};

/** A notice for each warning or, if they are many, one that leads to the hottest windrow. */
export const noticesFor = (warnings: Warning[]): Notice[] =>
  warnings.length > maxNoticesAtOnce
    ? [summaryOf(warnings)]
    : warnings.map(noticeOf);
