import {
  correctionSchema,
  intakeSchema,
  plateKey,
  receivedQtyOf,
} from '../intakes';
import {id, problemsOf} from './builders';

const intake = (changes = {}) => ({
  id,
  supplierId: id,
  wasteKey: '200201',
  description: 'Hedge cuttings',
  receivedAt: '2027-01-07',
  unit: 't',
  grossT: 12.4,
  tareT: 4.4,
  ...changes,
});

const parsed = (changes = {}) => intakeSchema.parse(intake(changes));
const problemsWith = (changes = {}) =>
  problemsOf(intakeSchema, intake(changes));

describe('a weighed load', () => {
  it.each([
    [12.4, 4.4, 8],
    ['8,2', '4,4', 3.8],
    [200, 0, 200],
  ])('of gross %j and tare %j is exactly %d t', (grossT, tareT, net) => {
    expect(receivedQtyOf(parsed({grossT, tareT}))).toBe(net);
  });

  it('reads the weighbridge’s 12.400 and 4,400 as 12.4 t and 4.4 t', () => {
    expect(parsed({grossT: '12.400', tareT: '4,400'})).toMatchObject({
      grossT: 12.4,
      tareT: 4.4,
    });
  });

  it.each(['12400', '12 400', 200.001])(
    'refuses a gross weight of %j, saying that the field is in tonnes',
    grossT => {
      expect(problemsWith({grossT})).toEqual({
        grossT: expect.stringContaining('This field is in tonnes'),
      });
    },
  );

  it.each([12.4, 13])('refuses a tare of %d, which leaves no net', tareT => {
    expect(problemsWith({grossT: 12.4, tareT})).toEqual({
      tareT: expect.stringContaining('Tare must be less than gross'),
    });
  });

  it.each(['grossT', 'tareT'])('never takes an empty %s for 0', field => {
    expect(problemsWith({[field]: ''})).toEqual({[field]: 'Enter a value'});
  });
});

describe('a load measured by volume', () => {
  it('needs no weights', () => {
    const load = parsed({unit: 'm3', volumeM3: '18,5', grossT: '', tareT: ''});
    expect(receivedQtyOf(load)).toBe(18.5);
  });

  it('refuses a volume of 0', () => {
    expect(problemsWith({unit: 'm3', volumeM3: 0})).toEqual({
      volumeM3: 'Must be between 0.001 and 5000 m³',
    });
  });
});

describe('any intake', () => {
  it('refuses a waste key that is not in the catalogue', () => {
    expect(problemsWith({wasteKey: '999999'})).toEqual({
      wasteKey: expect.stringContaining('Unknown waste key'),
    });
  });

  it.each([
    ['supplierId', 'Pick a supplier'],
    ['wasteKey', 'Pick a waste key'],
    ['description', 'Describe the material'],
    ['receivedAt', 'Pick a date'],
    ['unit', 'Pick t or m³'],
  ])('asks for an empty %s', (field, message) => {
    expect(problemsWith({[field]: ''})).toEqual({[field]: message});
  });

  it('may leave plate and density empty', () => {
    expect(parsed({plate: '', densityTPerM3: ''})).toMatchObject({
      plate: null,
      densityTPerM3: null,
    });
  });

  it('refuses a density typed in kilograms', () => {
    expect(problemsWith({densityTPerM3: '500'})).toEqual({
      densityTPerM3: 'Must be between 0.05 and 2.5 t/m³',
    });
  });

  it('is corrected only with a reason', () => {
    expect(problemsOf(correctionSchema, intake({reason: ' '}))).toEqual({
      reason: 'Give a reason',
    });
  });

  it('still needs a net weight when it is corrected', () => {
    const correction = intake({reason: 'Wrong tare', tareT: 13});
    expect(problemsOf(correctionSchema, correction).tareT).toMatch(
      'less than gross',
    );
  });
});

describe('a vehicle plate', () => {
  it('is kept in capitals', () => {
    expect(parsed({plate: ' b-tw 123 '}).plate).toBe('B-TW 123');
  });

  it.each(['B-TW 123', 'btw123', 'B·TW.123'])('is recognised as %j', plate => {
    expect(plateKey(plate)).toBe('BTW123');
  });
});
