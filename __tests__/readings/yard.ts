import {act, screen, waitFor} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {sampleProbe} from '../../dev/scriptedProbe';
import {
  anAdmin,
  aPlace,
  aWindrow,
} from '../../server/__tests__/support/builders';
import {itemsAt} from '../../server/__tests__/support/caller';
import {restMs} from '../../src/screens/windrows/reading/useTapGuard';
import {rememberProbe} from '../../src/services/probe/rememberedProbe';
import {tap, type} from '../support/hands';
import {aPhone} from '../support/phone';
import {server} from '../support/server';

/** A site with a windrow on "Row 1", "Row 2" and so on, and a phone that is not yet open. */
export const aYard = async ({rows = 1, knowsProbe = true} = {}) => {
  const admin = await anAdmin(server);
  const windrows = [];
  for (let row = 1; row <= rows; row++) {
    const place = await aPlace(admin, {name: `Row ${row}`});
    windrows.push(await aWindrow(admin, {placeId: place.id}));
  }
  if (knowsProbe) {
    await rememberProbe(sampleProbe);
  }
  const phone = await aPhone(admin);
  const {probe} = phone.device;

  const send = async record => {
    await screen.findByText('Probe connected');
    act(() => probe.send(`${record}\n`));
  };

  /** The sets that the server holds, once it holds any. */
  const savedSets = (windrow = windrows[0]) =>
    waitFor(async () => {
      const sets = await itemsAt(admin, `/windrows/${windrow.id}/log`);
      expect(sets).not.toHaveLength(0);
      return sets;
    });

  return {
    admin,
    windrows,
    phone,
    probe,
    send,
    savedSets,
    savedReadings: async windrow => (await savedSets(windrow))[0].readings,
    /** Lets the probe send each temperature in turn, and keeps it. */
    keep: async (...temperatures) => {
      for (const tempC of temperatures) {
        await send(`T=${tempC};CO2=12.5;ID=P-07`);
        await tapAfterPause(/^Keep/);
      }
    },
  };
};

export const openTakeReading = async (place = /Row 1/) => {
  await tap(place);
  await tap('Take reading');
  await screen.findByLabelText('Temperature');
};

export const atTakeReading = async ({access = 'ready', ...options} = {}) => {
  const yard = await aYard(options);
  yard.probe.setAccess(access);
  yard.phone.open();
  await openTakeReading();
  return yard;
};

export const typeValues = async (tempC, co2Pct = '12') => {
  await type('Temperature', tempC);
  await type('CO₂', co2Pct);
};

export const field = label => screen.getByLabelText(label);

let pausedClock;

/** Moves the clock on and holds it there: this tap counts, and a plain one after it is a double tap. */
export const tapAfterPause = async name => {
  await screen.findByRole('button', {name, disabled: false});
  const later = Date.now() + restMs;
  pausedClock = jest.spyOn(Date, 'now').mockReturnValue(later);
  await tap(name);
};

/** From here on, timeouts run only as the test advances them. React and the sockets go on. */
export const stopTheClock = () =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'],
  });

afterEach(() => {
  pausedClock?.mockRestore();
  jest.useRealTimers();
});

const backListeners = jest.spyOn(BackHandler, 'addEventListener');

/** Android's back button. */
export const pressBack = () => {
  const [, onBack] = backListeners.mock.lastCall;
  act(() => {
    onBack();
  });
};
