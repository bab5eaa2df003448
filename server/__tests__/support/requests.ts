import {randomUUID} from 'node:crypto';

// Valid request bodies, each with a new id. A test overrides what it is about.

export const siteTimeZone = 'Europe/Berlin';

export const minutesAgo = minutes =>
  new Date(Date.now() - minutes * 60_000).toISOString();

export const daysAgo = days => minutesAgo(days * 24 * 60);

export const dayOf = instant =>
  new Date(instant).toLocaleDateString('sv', {timeZone: siteTimeZone});

export const today = () => dayOf(Date.now());

export const intakeRequest = fields => ({
  id: randomUUID(),
  wasteKey: '200201',
  description: 'Hedge cuttings',
  receivedAt: today(),
  unit: 't',
  grossT: 12.4,
  tareT: 4.4,
  ...fields,
});

export const windrowRequest = fields => ({
  id: randomUUID(),
  builtAt: dayOf(daysAgo(30)),
  ...fields,
});

export const reading = fields => ({
  position: 'middle',
  tempC: 64.2,
  co2Pct: 12.5,
  source: 'manual',
  ...fields,
});

export const readingSetRequest = fields => ({
  id: randomUUID(),
  takenAt: minutesAgo(0),
  readings: [reading()],
  ...fields,
});

export const turnRequest = fields => ({
  id: randomUUID(),
  kind: 'turn',
  at: minutesAgo(0),
  ...fields,
});

export const waterRequest = fields => ({
  id: randomUUID(),
  kind: 'water',
  at: minutesAgo(0),
  litres: 500,
  source: 'Rainwater basin',
  ...fields,
});

export const declarationRequest = fields => ({
  grainMm: '0–15',
  qualityClass: 'Finished compost',
  analysis: {
    ph: 7.5,
    saltGL: 3.1,
    omPct: 38,
    nPct: 1.4,
    pPct: 0.3,
    kPct: 1.1,
    dmPct: 62,
  },
  hygieneOk: true,
  ...fields,
});

export const deliveryRequest = fields => ({
  id: randomUUID(),
  qtyT: 5,
  at: today(),
  ...fields,
});

export const correctionRequest = (lot, fields) =>
  intakeRequest({
    supplierId: lot.supplierId,
    grossT: 13.4,
    reason: 'Gross weight mistyped',
    ...fields,
  });

/** A line of a windrow's composition. */
export const lineFrom = (lot, qty, unit = 't') => ({
  rawLotId: lot.id,
  qty,
  unit,
});
