import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {aDraftBatch} from '../../server/__tests__/support/builders';
import {tap, type} from '../support/hands';
import {
  atTakeReading,
  field,
  pressBack,
  tapAfterPause,
  typeValues,
} from './yard';

const withoutProbe = () => atTakeReading({knowsProbe: false});

describe('typed values', () => {
  it.each([
    ['64,2', 64.2],
    ['-5,5', -5.5],
  ])('reads %s as %d', async (typed, tempC) => {
    const {savedReadings} = await withoutProbe();
    await typeValues(typed);
    await tapAfterPause('Save');
    expect(await savedReadings()).toMatchObject([
      {tempC, o2Pct: null, source: 'manual'},
    ]);
  });

  it('accepts gases that add up to exactly 100 %', async () => {
    const {savedReadings} = await withoutProbe();
    await typeValues('60', '78.9');
    await type('O₂', '20.9');
    await type('CH₄', '0.2');
    await tapAfterPause('Save');
    expect(await savedReadings()).toMatchObject([
      {co2Pct: 78.9, o2Pct: 20.9, ch4Pct: 0.2},
    ]);
  });

  it('refuses gases that add up to more', async () => {
    await withoutProbe();
    await typeValues('60', '80');
    await type('O₂', '20.9');
    await tapAfterPause('Keep');
    expect(screen.getByText(/add up to more than 100 %/)).toBeVisible();
  });

  it('does not scold a number that is still being typed', async () => {
    await withoutProbe();
    fireEvent(field('Temperature'), 'focus');
    await type('Temperature', '-');
    expect(screen.queryByText(/Enter a number/)).toBeNull();
  });

  it('saves what was typed at each position, kept or not', async () => {
    const {savedReadings} = await withoutProbe();
    await typeValues('58');
    await tap('Top');
    await typeValues('63');
    await tapAfterPause('Save');
    expect(await savedReadings()).toMatchObject([
      {position: 'bottom', tempC: 58},
      {position: 'top', tempC: 63},
    ]);
  });

  it('goes back to the position that stands in the way of saving', async () => {
    await withoutProbe();
    await typeValues('580');
    await tap('Top');
    await typeValues('63');
    await tapAfterPause('Save');
    expect(field('Temperature')).toHaveDisplayValue('580');
    expect(screen.getByText('Must be between -20 and 100 °C')).toBeVisible();
  });
});

describe('when the phone’s storage is full', () => {
  const afterFailedSave = async () => {
    const yard = await withoutProbe();
    await typeValues('64.2');
    AsyncStorage.setMany.mockRejectedValueOnce(new Error('Disk full'));
    await tapAfterPause('Save');
    await screen.findByText(/could not be stored on the phone/);
    return yard;
  };

  beforeAll(() => {
    jest.spyOn(AsyncStorage, 'setMany');
  });

  it('says so, and the values stay', async () => {
    await afterFailedSave();
    expect(field('Temperature')).toHaveDisplayValue('64.2');
  });

  it('saves at the next try', async () => {
    const {savedReadings} = await afterFailedSave();
    await tapAfterPause('Save');
    expect(await savedReadings()).toMatchObject([{tempC: 64.2}]);
  });
});

it('saves once on a double tap', async () => {
  const {phone} = await withoutProbe();
  await typeValues('64.2');
  await tapAfterPause('Save');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Strike out');
  expect(
    phone.network.requests.filter(line => line.endsWith('/readings')),
  ).toHaveLength(1);
});

describe('a hot reading', () => {
  const typedOffline = async tempC => {
    const {phone} = await withoutProbe();
    phone.goOffline();
    await typeValues(tempC);
  };

  it('warns as soon as it is kept, offline too', async () => {
    await typedOffline('78');
    await tapAfterPause('Keep');
    expect(screen.getByText('Row 1 is overheating: 78.0 °C')).toBeVisible();
  });

  it('still warns once saving has closed the screen', async () => {
    await typedOffline('78');
    await tapAfterPause('Save');
    await screen.findByText('Pending');
    expect(screen.getByText('Row 1 is overheating: 78.0 °C')).toBeOnTheScreen();
  });

  it('has to be above the threshold, not at it', async () => {
    await typedOffline('75');
    await tapAfterPause('Keep');
    expect(screen.queryByText(/overheating/)).toBeNull();
  });
});

it('asks before unsaved values are left behind', async () => {
  await withoutProbe();
  await type('Temperature', '64');
  pressBack();
  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});

describe('when a colleague closes the windrow', () => {
  const closeElsewhere = async ({admin, windrows, phone}) => {
    await aDraftBatch(admin, {windrow: windrows[0]});
    // Repeated, since a return fetches nothing while an earlier fetch is under way.
    await waitFor(() => {
      phone.leaveAndReturn();
      screen.getByText(/^Closed on/, {includeHiddenElements: true});
    });
  };

  it('takes no more readings', async () => {
    await closeElsewhere(await withoutProbe());
    expect(await screen.findByText('This windrow is closed')).toBeVisible();
  });

  it('does not throw away what was typed', async () => {
    const yard = await withoutProbe();
    await typeValues('64.2');
    await closeElsewhere(yard);
    expect(field('Temperature')).toHaveDisplayValue('64.2');
  });
});

it('keeps the screen awake until it is left', async () => {
  const {phone} = await withoutProbe();
  expect(phone.device.isKeptAwake()).toBe(true);
  pressBack();
  expect(phone.device.isKeptAwake()).toBe(false);
});
