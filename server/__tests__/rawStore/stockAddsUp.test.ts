import fc from 'fast-check';
import {anAdmin} from '../support/builders';
import {serverForTests} from '../support/testServer';
import {openLedger} from './ledger';

const server = serverForTests();

// Round weights often use up exactly what is left; the others try the rounding.
const weightKg = fc.oneof(
  fc.constantFrom(3000, 6000),
  fc.integer({min: 1, max: 9000}),
);

const steps = fc.array(fc.record({choice: fc.nat(), kg: weightKg}), {
  minLength: 1,
  maxLength: 40,
  size: 'max',
});

test('stock adds up after any mix of intakes, builds, closes, deliveries, voids and corrections', async () => {
  const admin = await anAdmin(server);

  const addsUp = fc.asyncProperty(steps, async sequence => {
    const ledger = await openLedger(admin);
    for (const {choice, kg} of sequence) {
      const possible = ledger.possibleSteps();
      await possible[choice % possible.length](kg);

      expect(await ledger.serverStock()).toEqual(ledger.bookedStock());
    }
  });

  await fc.assert(addsUp, {seed: 2027, numRuns: 8, unbiased: true});
});
