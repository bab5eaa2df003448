import {positions} from '../../../domain/log';
import {analysis} from './snapshotBuilders';

/** 08:00 in Berlin's winter, so many days after the windrow was built. */
export const onDay = day =>
  new Date(Date.UTC(2027, 0, 4 + day, 7)).toISOString();

const logged = {userName: 'Sample Operator', struck: null};

export const aReading = (changes = {}) => ({
  position: 'middle',
  tempC: 61.5,
  co2Pct: 8.2,
  o2Pct: 11.4,
  ch4Pct: 0.1,
  source: 'probe',
  probeId: 'P-1',
  ...changes,
});

export const aSet = (day, changes = {}) => ({
  ...logged,
  kind: 'reading',
  takenAt: onDay(day),
  readings: positions.map(position => aReading({position})),
  ...changes,
});

export const dailySets = days =>
  Array.from({length: days}, (_, day) => aSet(day));

export const aTurn = (day, changes = {}) => ({
  ...logged,
  kind: 'turn',
  at: onDay(day),
  machine: 'Wheel loader',
  note: null,
  ...changes,
});

export const aWatering = day => ({
  ...logged,
  kind: 'water',
  at: onDay(day),
  litres: 1500,
  source: 'Rain tank',
});

export const aStrike = () => ({
  at: onDay(2),
  userName: 'Sample Admin',
  reason: 'Wrong windrow',
});

export const aHygieneResult = (changes = {}) => ({
  profile: {kind: 'eu'},
  step: {tempC: 55, days: 14, turns: 0},
  met: true,
  metOn: '2027-01-22',
  days: 14,
  turns: 2,
  lastRunEnd: null,
  ...changes,
});

export const aLot = (changes = {}) => ({
  id: 'lot-1',
  slipNumber: 'IN-2027-0001',
  receivedAt: '2027-01-02',
  supplierName: 'Sample Gardens Ltd',
  wasteKey: '200201',
  description: 'Hedge cuttings',
  receivedQty: 48,
  unit: 't',
  ...changes,
});

export const aLineOf = ({id, supplierName, wasteKey, description, unit}) => ({
  rawLotId: id,
  supplierName,
  wasteKey,
  description,
  lotQty: 36,
  lotUnit: unit,
});

export const aWindrow = (changes = {}) => ({
  id: 'windrow-1',
  name: 'W-2027-001',
  placeName: 'Row 1',
  builtAt: '2027-01-04',
  closedAt: '2027-04-03',
  qtyT: 20,
  hygiene: aHygieneResult(),
  lines: [aLineOf(aLot())],
  ...changes,
});

export const aDelivery = (changes = {}) => ({
  slipNumber: 'DL-2027-0001',
  at: '2027-04-12',
  customerName: 'Sample Farm',
  qtyT: 5,
  voided: false,
  ...changes,
});

export const aBatch = (changes = {}) => ({
  code: '2027-04-0001',
  status: 'declared',
  qtyT: 20,
  remainingT: 15,
  qualityClass: 'Class A',
  grainMm: '0–15',
  analysis,
  windrows: [aWindrow()],
  declaredAt: '2027-04-06T08:00:00.000Z',
  declaredByName: 'Sample Officer',
  ...changes,
});

export const aRecord = ({log = [aSet(0)], ...changes} = {}) => ({
  site: {
    name: 'Sample Composting Site',
    addressText: 'Heath Lane 4\n12345 Sampleton',
    timeZone: 'Europe/Berlin',
  },
  madeAt: '2027-05-03T10:00:00.000Z',
  madeByName: 'Sample Admin',
  batch: aBatch(),
  lots: [aLot()],
  windrows: [{windrow: aWindrow(), log}],
  deliveries: [aDelivery()],
  ...changes,
});
