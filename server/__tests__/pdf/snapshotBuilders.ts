import {maxLength} from '../../../domain/fields';

const issue = {
  issuedAt: '2027-01-07T13:05:00.000Z',
  timeZone: 'Europe/Berlin',
  issuerName: 'Sample Operator',
  site: {
    name: 'Sample Composting Site',
    addressText: 'Heath Lane 4\n12345 Sampleton',
  },
  party: {
    name: 'Sample Gardens Ltd',
    addressText: 'Orchard Road 17\n54321 Exampleby',
  },
  unit: 't',
};

const product = {
  batchCode: '2027-01-0003',
  qualityClass: 'Class A',
  grainMm: '0–15',
  qty: 5,
};

export const gardenWaste = {
  key: '200201',
  name: 'Garden and park waste',
  hazardous: false,
};

export const analysis = {
  ph: 7.6,
  saltGL: 3.2,
  omPct: 38,
  nPct: 1.45,
  pPct: 0.3,
  kPct: 1.1,
  dmPct: 62,
};

export const anIntakeSlip = (changes = {}) => ({
  ...issue,
  type: 'intakeSlip',
  number: 'IN-2027-0042',
  qty: 8,
  grossT: 12.4,
  tareT: 4.4,
  wasteKey: gardenWaste,
  description: 'Hedge cuttings and leaves',
  receivedAt: '2027-01-06',
  plate: 'B-TW 123',
  replaces: null,
  ...changes,
});

export const aDeliverySlip = (changes = {}) => ({
  ...issue,
  ...product,
  type: 'deliverySlip',
  number: 'DL-2027-0007',
  deliveredAt: '2027-01-08',
  sheetNumber: 'DS-2027-0007',
  ...changes,
});

export const aConfirmation = (changes = {}) => ({
  confirmedBy: 'Sample Officer',
  confirmedAt: '2027-01-04T09:30:00.000Z',
  profileMet: {kind: 'eu'},
  ...changes,
});

export const aDataSheet = (changes = {}) => ({
  ...issue,
  ...product,
  type: 'dataSheet',
  number: 'DS-2027-0007',
  slipNumber: 'DL-2027-0007',
  analysis,
  inputs: [gardenWaste],
  hygiene: aConfirmation(),
  ...changes,
});

export const aVoidMark = (changes = {}) => ({
  at: '2027-01-09T07:15:00.000Z',
  userName: 'Sample Admin',
  reason: 'The tare was misread',
  replacedByNumber: null,
  ...changes,
});

export const manyWasteKeys = count =>
  Array.from({length: count}, (_, index) => ({
    key: String(200101 + index),
    name: `Material ${index + 1}`,
    hazardous: false,
  }));

/** Each field as long as the forms allow: one unbroken word, or an address of very short lines. */
export const longestIn = character => {
  const word = length => character.repeat(length);
  const longestIssue = {
    issuerName: word(maxLength.name),
    timeZone: 'America/Argentina/ComodRivadavia',
    site: {name: word(maxLength.name), addressText: word(maxLength.address)},
    party: {
      name: word(maxLength.name),
      addressText: [...word(maxLength.address / 2)].join('\n'),
    },
    qty: 4999.999,
  };

  const longestProduct = {
    ...longestIssue,
    qualityClass: word(maxLength.label),
    grainMm: word(maxLength.label),
  };

  return {
    intakeSlip: anIntakeSlip({
      ...longestIssue,
      unit: 'm3',
      grossT: null,
      tareT: null,
      wasteKey: {key: '191211', name: word(200), hazardous: true},
      description: word(maxLength.description),
      plate: word(maxLength.plate),
      replaces: {number: 'IN-2027-0041', reason: word(maxLength.note)},
    }),
    deliverySlip: aDeliverySlip(longestProduct),
    dataSheet: aDataSheet({
      ...longestProduct,
      inputs: manyWasteKeys(40),
      hygiene: aConfirmation({confirmedBy: word(maxLength.name)}),
    }),
    voidMark: aVoidMark({
      userName: word(maxLength.name),
      reason: word(maxLength.note),
      replacedByNumber: 'IN-2027-0043',
    }),
  };
};
