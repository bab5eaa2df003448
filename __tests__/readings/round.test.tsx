import {fireEvent, screen} from '@testing-library/react-native';
import {aPlace, aTemperature} from '../../server/__tests__/support/builders';
import {daysAgo} from '../../server/__tests__/support/requests';
import {tap} from '../support/hands';
import {aYard, field, tapAfterPause} from './yard';

const place = name => screen.findByRole('heading', {name});

const start = async yard => {
  yard.phone.open();
  await tap(/(Start|Resume) round/);
  await screen.findByLabelText('Temperature');
  return yard;
};

const inRoundOf = async rows => start(await aYard({rows}));

const saveOnePosition = async (yard, tempC) => {
  await yard.keep(tempC);
  await tapAfterPause('Save');
};

it('takes 43 taps for 14 windrows at three positions', async () => {
  const yard = await aYard({rows: 14});
  const taps = jest.spyOn(fireEvent, 'press');
  await start(yard);
  for (const {placeName} of yard.windrows) {
    await place(placeName);
    await yard.keep(61, 62, 63);
  }
  await screen.findByText('14 windrows measured');
  expect(taps).toHaveBeenCalledTimes(43);
  const sets = await Promise.all(yard.windrows.map(yard.savedReadings));
  expect(sets.flat()).toHaveLength(42);
}, 120_000);

describe('the route', () => {
  it('leaves out empty places', async () => {
    const yard = await aYard({rows: 2});
    await aPlace(yard.admin);
    await start(yard);
    expect(screen.getByText('1 of 2')).toBeVisible();
  });

  it('passes over what was measured today, and not before', async () => {
    const yard = await aYard({rows: 3});
    await aTemperature(yard.admin, yard.windrows[1], 60);
    await aTemperature(yard.admin, yard.windrows[2], 60, daysAgo(2));
    await start(yard);
    await tapAfterPause('Skip');
    expect(await screen.findByText('3 of 3')).toBeVisible();
  });

  it('takes every windrow again once all are measured', async () => {
    const yard = await aYard({rows: 2});
    await aTemperature(yard.admin, yard.windrows[0], 60);
    await aTemperature(yard.admin, yard.windrows[1], 60);
    await start(yard);
    expect(screen.getByText('1 of 2')).toBeVisible();
  });
});

describe('offline', () => {
  const atSecondWindrowOffline = async tempC => {
    const yard = await inRoundOf(2);
    yard.phone.goOffline();
    await saveOnePosition(yard, tempC);
    await place('Row 2');
    return yard;
  };

  it('resumes after a restart', async () => {
    const {phone} = await atSecondWindrowOffline(61);
    phone.restart();
    await tap('Resume round');
    expect(await screen.findByText('2 of 2')).toBeVisible();
  });

  it('sends its sets when the signal returns', async () => {
    const {phone, savedReadings} = await atSecondWindrowOffline(61);
    phone.goOnline();
    expect(await savedReadings()).toMatchObject([{tempC: 61}]);
  });

  it('keeps a warning in sight on the next windrow', async () => {
    await atSecondWindrowOffline(78);
    expect(screen.getByText('Row 1 is overheating: 78.0 °C')).toBeVisible();
  });
});

describe('the next windrow', () => {
  it('starts without the last one’s values', async () => {
    const {send} = await inRoundOf(2);
    await send('T=61;CO2=12.5');
    await tapAfterPause('Skip');
    await place('Row 2');
    expect(field('Temperature')).toHaveDisplayValue('');
  });

  it('cannot be saved while the probe may still be in the last one', async () => {
    const {send} = await inRoundOf(2);
    await tapAfterPause('Skip');
    await place('Row 2');
    await send('T=61;CO2=12.5');
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  it('is not skipped by a double tap', async () => {
    await inRoundOf(3);
    await tapAfterPause('Skip');
    fireEvent.press(screen.getByText('Skip'));
    expect(screen.getByText('2 of 3')).toBeVisible();
  });
});

it('asks before kept values are skipped', async () => {
  const {keep} = await inRoundOf(2);
  await keep(61);
  await tapAfterPause('Skip');
  expect(await screen.findByText('Skip without saving?')).toBeVisible();
});

describe('the summary', () => {
  it('names the hot and the skipped windrows', async () => {
    await saveOnePosition(await inRoundOf(2), 78);
    await place('Row 2');
    await tapAfterPause('Skip');
    await screen.findByText('1 windrow measured');
    expect(screen.getByText('Row 1 is overheating: 78.0 °C')).toBeVisible();
    expect(screen.getByText('Row 2')).toBeVisible();
  });

  it('leads back to the skipped windrows', async () => {
    await inRoundOf(1);
    await tapAfterPause('Skip');
    await tapAfterPause('Measure now');
    expect(await place('Row 1')).toBeVisible();
  });

  it('closes to the overview', async () => {
    await saveOnePosition(await inRoundOf(1), 61);
    await tapAfterPause('Done');
    expect(await screen.findByText('1 of 1 measured today')).toBeVisible();
  });
});
