import {type Position, positions, type Reading} from '../../domain/log';
import {type Dice, rounded} from './dice';
import type {WindrowPlan} from './plan';

const restingC = 24;

// The core is hottest, and the bottom gets the least air.
const offsets: Record<Position, {tempC: number; co2Share: number}> = {
  bottom: {tempC: -4, co2Share: 1.15},
  middle: {tempC: 0, co2Share: 1},
  top: {tempC: -1.8, co2Share: 0.7},
};

/** From 0 to 1: microbes take off within days, and fade over weeks. */
const activityAt = (age: number) =>
  (1 - Math.exp(-(age + 0.3) / 1.3)) / (1 + Math.exp((age - 26) / 5));

const isMeasuredByHand = (dayNumber: number) => dayNumber % 9 === 1;

export const readingsOf = (
  {builtOn, peakC, swing}: WindrowPlan,
  dayNumber: number,
  dice: Dice,
): Reading[] => {
  const activity = activityAt(dayNumber - builtOn);
  const swingC = swing?.on === dayNumber ? swing.byC : 0;
  const coreC =
    restingC + (peakC - restingC) * activity + swingC + dice.between(-0.7, 0.7);

  return positions.map(position => {
    const offset = offsets[position];
    const co2Pct =
      (1.5 + 11 * activity) * offset.co2Share * dice.between(0.9, 1.1);
    const basics = {
      position,
      tempC: rounded(coreC + offset.tempC + dice.between(-0.5, 0.5), 1),
      co2Pct: rounded(co2Pct, 1),
    };
    return isMeasuredByHand(dayNumber)
      ? {...basics, o2Pct: null, ch4Pct: null, source: 'manual', probeId: null}
      : {
          ...basics,
          o2Pct: rounded(20.9 - co2Pct * dice.between(0.95, 1.05), 1),
          ch4Pct: rounded(co2Pct * dice.between(0.01, 0.04), 1),
          source: 'probe',
          probeId: 'P-07',
        };
  });
};

export const readingInOpenAir: Reading = {
  position: 'bottom',
  tempC: 14.2,
  co2Pct: 0.1,
  o2Pct: 20.8,
  ch4Pct: 0,
  source: 'probe',
  probeId: 'P-07',
};
