import type {Unit} from '../../domain/quantities';

// Sample data: every firm, address and plate here is invented. Days are
// working days, counted from 0, and the last of them is yesterday.

export const workdayCount = 50;

export const sampleSettings = {
  name: 'Millbrook Compost (sample)',
  addressText: 'Old Quarry Road 4\n12345 Millbrook',
};

export const placeNames = ['A', 'B'].flatMap(row =>
  Array.from({length: 8}, (_, index) => `${row}${index + 1}`),
);

export const materials = {
  green: {name: 'Green waste', wasteKey: '200201', densityTPerM3: 0.35},
  food: {name: 'Food waste', wasteKey: '200108', densityTPerM3: 0.7},
  manure: {name: 'Horse manure', wasteKey: '020106', densityTPerM3: 0.5},
  bark: {name: 'Bark', wasteKey: '030101', densityTPerM3: 0.3},
};

export type SupplierPlan = {
  name: string;
  addressText: string;
  plate: string;
  material: keyof typeof materials;
  description: string;
  unit: Unit;
  usualQty: number;
};

// prettier-ignore
export const supplierPlans: SupplierPlan[] = [
  {name: 'Millbrook Parks Department', addressText: 'Town Hall Square 1\n12345 Millbrook', plate: 'MB-PK 210', material: 'green', description: 'Grass, leaves and prunings', unit: 't', usualQty: 15},
  {name: 'Kerbside Organics Ltd', addressText: 'Depot Lane 17\n12347 Eastfield', plate: 'MB-KO 4471', material: 'food', description: 'Kitchen and canteen waste', unit: 't', usualQty: 13},
  {name: 'Hedge & Bough Landscaping', addressText: 'Orchard Way 8\n12345 Millbrook', plate: 'MB-HB 88', material: 'green', description: 'Shredded hedge cuttings', unit: 't', usualQty: 17},
  {name: 'Longmeadow Stables', addressText: 'Longmeadow 2\n12349 Upper Fenn', plate: 'UF-LS 305', material: 'manure', description: 'Manure with straw bedding', unit: 't', usualQty: 14},
  {name: 'Fenn Valley Sawmill', addressText: 'Weir Road 30\n12349 Upper Fenn', plate: 'UF-SM 912', material: 'bark', description: 'Spruce bark', unit: 'm3', usualQty: 50},
];

// prettier-ignore
export const customers = {
  farm: {name: 'Three Oaks Farm', addressText: 'Ridge Track 5\n12349 Upper Fenn'},
  nursery: {name: 'Riverside Tree Nursery', addressText: 'Ferry Lane 12\n12347 Eastfield'},
  gardenCentre: {name: 'Eastfield Garden Centre', addressText: 'Ring Road 140\n12347 Eastfield'},
};

export type BatchName = 'soldOut' | 'declared' | 'draft';

export type WindrowPlan = {
  place: string;
  builtOn: number;
  volumeM3: number;
  peakC: number;
  /** A day on which it is this much hotter or colder than its curve. */
  swing?: {on: number; byC: number};
  /** A day with a reading that is then struck out. */
  mistakeOn?: number;
  closing?: {on: number; batch: BatchName; qtyT: number};
};

// prettier-ignore
export const windrowPlans: WindrowPlan[] = [
  {place: 'A1', builtOn: 0, volumeM3: 100, peakC: 70, closing: {on: 34, batch: 'soldOut', qtyT: 22}},
  {place: 'A2', builtOn: 1, volumeM3: 120, peakC: 71, closing: {on: 38, batch: 'declared', qtyT: 26.5}},
  {place: 'B3', builtOn: 2, volumeM3: 110, peakC: 70, closing: {on: 39, batch: 'declared', qtyT: 24}},
  {place: 'A6', builtOn: 3, volumeM3: 130, peakC: 72, closing: {on: 40, batch: 'declared', qtyT: 29.2}},
  {place: 'B8', builtOn: 5, volumeM3: 115, peakC: 70, closing: {on: 47, batch: 'draft', qtyT: 25.4}},
  {place: 'A4', builtOn: 8, volumeM3: 125, peakC: 71},
  {place: 'B1', builtOn: 11, volumeM3: 105, peakC: 70},
  {place: 'B2', builtOn: 14, volumeM3: 140, peakC: 72},
  {place: 'A7', builtOn: 17, volumeM3: 90, peakC: 66},
  {place: 'A3', builtOn: 20, volumeM3: 130, peakC: 70},
  {place: 'A8', builtOn: 23, volumeM3: 120, peakC: 71},
  {place: 'B4', builtOn: 26, volumeM3: 100, peakC: 69},
  {place: 'B5', builtOn: 29, volumeM3: 135, peakC: 72},
  {place: 'B6', builtOn: 32, volumeM3: 110, peakC: 70},
  {place: 'B7', builtOn: 35, volumeM3: 125, peakC: 71},
  {place: 'A5', builtOn: 38, volumeM3: 95, peakC: 64, mistakeOn: 47},
  {place: 'A1', builtOn: 41, volumeM3: 120, peakC: 69, swing: {on: 48, byC: -14}},
  {place: 'A2', builtOn: 44, volumeM3: 145, peakC: 72, swing: {on: 49, byC: 7.5}},
  {place: 'B3', builtOn: 47, volumeM3: 115, peakC: 70},
];

export const declarationDays: {on: number; batch: BatchName}[] = [
  {on: 36, batch: 'soldOut'},
  {on: 42, batch: 'declared'},
];

export type DeliveryPlan = {
  on: number;
  batch: BatchName;
  customer: keyof typeof customers;
  qtyT: number;
  voidReason?: string;
};

// prettier-ignore
export const deliveryPlans: DeliveryPlan[] = [
  {on: 37, batch: 'soldOut', customer: 'farm', qtyT: 14},
  {on: 40, batch: 'soldOut', customer: 'nursery', qtyT: 8},
  {on: 43, batch: 'declared', customer: 'gardenCentre', qtyT: 6.5},
  {on: 46, batch: 'declared', customer: 'nursery', qtyT: 12, voidReason: 'Made out to the wrong customer'},
  {on: 46, batch: 'declared', customer: 'farm', qtyT: 12},
  {on: 49, batch: 'declared', customer: 'nursery', qtyT: 9.4},
];

export const correctedIntakeOn = 45;
