import {repeatsDelivery} from '../deliveries';
import {repeatsLot} from '../lots';

describe('an intake', () => {
  const load = {
    supplierId: 'a',
    receivedAt: '2027-01-07',
    unit: 't',
    plate: 'B-TW 123',
  };
  const repeats = changes =>
    repeatsLot(
      {...load, id: 'new', grossT: 8.2, tareT: 4.4, ...changes},
      {...load, id: 'old', receivedQty: 3.8},
    );

  it.each([{}, {plate: 'BTW123'}, {plate: null}])(
    'may repeat a lot with %j',
    changes => {
      expect(repeats(changes)).toBe(true);
    },
  );

  it.each([
    {supplierId: 'b'},
    {receivedAt: '2027-01-08'},
    {grossT: 8.22},
    {unit: 'm3', volumeM3: 3.8},
    {plate: 'B-TW 124'},
  ])('is another load with %j', changes => {
    expect(repeats(changes)).toBe(false);
  });

  it('does not repeat its own lot, which a lost reply left unseen', () => {
    expect(repeats({id: 'old'})).toBe(false);
  });
});

describe('a delivery', () => {
  const delivery = {
    id: 'new',
    batchId: 'a',
    customerId: 'a',
    at: '2027-01-07',
    qtyT: 5,
  };
  const repeats = changes =>
    repeatsDelivery(delivery, {
      ...delivery,
      id: 'old',
      voided: false,
      ...changes,
    });

  it('may repeat one with the same values', () => {
    expect(repeats({})).toBe(true);
  });

  it.each([
    {id: 'new'},
    {voided: true},
    {batchId: 'b'},
    {customerId: 'b'},
    {at: '2027-01-08'},
    {qtyT: 5.5},
  ])('does not repeat one with %j', changes => {
    expect(repeats(changes)).toBe(false);
  });
});
