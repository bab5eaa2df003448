import {fireEvent, screen} from '@testing-library/react-native';
import {tap, type} from '../support/hands';
import {atTakeReading, field, tapAfterPause, typeValues} from './yard';

describe('a value changed by hand', () => {
  const withCo2Typed = async () => {
    const yard = await atTakeReading();
    await yard.send('T=61;CO2=12.5');
    await type('CO₂', '9');
    await yard.send('T=62;CO2=13');
    return yard;
  };

  it('outlasts the stream and is stored as manual', async () => {
    const {savedReadings} = await withCo2Typed();
    await tapAfterPause('Save');
    expect(await savedReadings()).toMatchObject([
      {tempC: 62, co2Pct: 9, source: 'manual'},
    ]);
  });

  it('can be given back to the probe', async () => {
    const {send} = await withCo2Typed();
    await tap('Use the probe');
    await send('T=62;CO2=13.5');
    expect(field('CO₂')).toHaveDisplayValue('13.5');
  });
});

describe('a live value under the cursor', () => {
  const withCursorOn61 = async () => {
    const yard = await atTakeReading();
    await yard.send('T=61;CO2=12.5');
    fireEvent(field('Temperature'), 'focus');
    await yard.send('T=20;CO2=12.5');
    return yard;
  };

  it('stands still', async () => {
    await withCursorOn61();
    expect(field('Temperature')).toHaveDisplayValue('61.0');
  });

  it('is saved as it shows', async () => {
    const {savedReadings} = await withCursorOn61();
    await tapAfterPause('Save');
    expect(await savedReadings()).toMatchObject([{tempC: 61, source: 'probe'}]);
  });

  it('follows the probe again once the cursor has left', async () => {
    await withCursorOn61();
    fireEvent(field('Temperature'), 'blur');
    expect(field('Temperature')).toHaveDisplayValue('20.0');
  });

  it('is not carried to the next position', async () => {
    const {send} = await withCursorOn61();
    await tapAfterPause('Keep');
    await send('T=64;CO2=12.5');
    expect(field('Temperature')).toHaveDisplayValue('64.0');
  });
});

it('returns to a kept value that was corrected, and saves the correction', async () => {
  const {keep, savedReadings} = await atTakeReading();
  await keep(61, 62);
  await tap('Bottom');
  await type('Temperature', '58');
  await tap('Top');
  await keep(63);
  await tapAfterPause('Keep and save');
  expect(await savedReadings()).toMatchObject([
    {tempC: 58},
    {tempC: 62},
    {tempC: 63},
  ]);
});

describe('a half-typed position that Save returns to', () => {
  const backAtBottomWithProbeAtTop = async () => {
    const {send} = await atTakeReading();
    await type('CO₂', '9');
    await tap('Top');
    await typeValues('63');
    await tapAfterPause('Save');
    await send('T=63;CO2=12');
  };

  it('asks for the probe to be moved there', async () => {
    await backAtBottomWithProbeAtTop();
    expect(screen.getByText('Move the probe to the bottom')).toBeVisible();
  });

  it('is not filled up from the probe by another Save', async () => {
    await backAtBottomWithProbeAtTop();
    await tapAfterPause('Save');
    expect(
      screen.getByText('Keep or clear the bottom values first'),
    ).toBeVisible();
  });
});
