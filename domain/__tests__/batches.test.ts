import {batchDraftSchema, declarationSchema} from '../batches';
import {newDeliverySchema} from '../deliveries';
import {id, problemsOf} from './builders';

const analysis = {
  ph: 7.5,
  saltGL: 3.2,
  omPct: 38,
  nPct: 1.4,
  pPct: 0.3,
  kPct: 1,
  dmPct: 62,
};

const declaration = (changes = {}) => ({
  grainMm: '0–15',
  qualityClass: 'A',
  analysis,
  hygieneOk: true,
  ...changes,
});

describe('a draft', () => {
  it('keeps the values it has and leaves the others empty, never 0', () => {
    const draft = batchDraftSchema.parse({analysis: {ph: '7,5', saltGL: ''}});
    expect(draft.analysis).toMatchObject({ph: 7.5, saltGL: null, omPct: null});
  });

  it('starts with hygiene unconfirmed', () => {
    expect(batchDraftSchema.parse({}).hygieneOk).toBe(false);
  });
});

describe('a declaration', () => {
  it('is taken when it is complete', () => {
    expect(declarationSchema.parse(declaration())).toEqual(declaration());
  });

  it.each(Object.keys(analysis))('needs the analysis value %s', key => {
    const incomplete = declaration({analysis: {...analysis, [key]: null}});
    expect(problemsOf(declarationSchema, incomplete)).toEqual({
      [`analysis.${key}`]: 'Enter a value',
    });
  });

  it('needs the hygiene confirmation', () => {
    const unconfirmed = declaration({hygieneOk: false});
    expect(problemsOf(declarationSchema, unconfirmed)).toEqual({
      hygieneOk: 'Confirm hygiene to declare the batch',
    });
  });

  it('refuses a pH that has lost its comma', () => {
    const mistyped = declaration({analysis: {...analysis, ph: '75'}});
    expect(problemsOf(declarationSchema, mistyped)).toEqual({
      'analysis.ph': 'Must be between 0 and 14',
    });
  });
});

it.each([0, -5])('refuses a delivery of %d t', qtyT => {
  const delivery = {id, batchId: id, customerId: id, at: '2027-01-07', qtyT};
  expect(problemsOf(newDeliverySchema, delivery)).toEqual({
    qtyT: 'Must be between 0.001 and 5000 t',
  });
});
