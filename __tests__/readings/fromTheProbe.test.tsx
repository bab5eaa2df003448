import {act, fireEvent, screen} from '@testing-library/react-native';
import {Text, Vibration} from 'react-native';
import {staleAfterMs} from '../../src/services/probe/sampler';
import {tap} from '../support/hands';
import {
  atTakeReading,
  field,
  pressBack,
  stopTheClock,
  tapAfterPause,
} from './yard';

const position = name => screen.getByRole('radio', {name});

it('shows a middle reading in the timeline with O₂ and CH₄ empty', async () => {
  const {probe} = await atTakeReading();
  await screen.findByText('Probe connected');
  await tap('Middle');
  probe.send('T=64.2;CO2=12.5;ID=P-07');
  await screen.findByDisplayValue('64.2');
  await tapAfterPause('Save');
  await screen.findByText('Strike out');
  expect(
    screen.getByLabelText(
      'Middle: Temperature 64.2 °C, CO₂ 12.5 %, O₂ not measured, CH₄ not measured',
    ),
  ).toBeVisible();
});

describe('Keep', () => {
  it('holds the values while the probe moves on', async () => {
    const {keep, send} = await atTakeReading();
    await keep(61);
    await send('T=20;CO2=0.1');
    expect(position('Bottom')).toHaveTextContent(/61.0 °C/);
    expect(position('Middle')).toBeChecked();
  });

  it('vibrates', async () => {
    const {keep} = await atTakeReading();
    Vibration.vibrate.mockClear();
    await keep(61);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  it('saves the set at the last position', async () => {
    const {keep, savedReadings} = await atTakeReading();
    await keep(61, 62, 63);
    expect(await savedReadings()).toMatchObject([
      {position: 'bottom', tempC: 61, source: 'probe', probeId: 'P-07'},
      {position: 'middle', tempC: 62},
      {position: 'top', tempC: 63},
    ]);
  });

  it('works downwards for someone who starts at the top', async () => {
    const {keep} = await atTakeReading();
    await tap('Top');
    await keep(63);
    expect(position('Middle')).toBeChecked();
  });

  it('takes a double tap for one, though a record came in between', async () => {
    const {keep, probe} = await atTakeReading();
    await keep(61);
    act(() => probe.send('T=61;CO2=12.5\n'));
    fireEvent.press(screen.getByText('Keep'));
    expect(position('Middle')).toBeChecked();
  });

  it('does not look switched off while it ignores a double tap', async () => {
    const {keep} = await atTakeReading();
    await keep(61);
    expect(screen.getByRole('button', {name: 'Keep'})).toBeEnabled();
  });

  it('is not set off by a double tap on Take reading', async () => {
    const {send, probe} = await atTakeReading();
    await send('T=5;CO2=0.1');
    pressBack();
    await tapAfterPause('Take reading');
    act(() => probe.send('T=5;CO2=0.1\n'));
    fireEvent.press(screen.getByText('Keep'));
    expect(position('Bottom')).toBeChecked();
  });

  it('refuses a value from before the change of position', async () => {
    const {send} = await atTakeReading();
    await send('T=61;CO2=12.5');
    await tap('Middle');
    await tapAfterPause('Keep');
    expect(field('Temperature')).toHaveDisplayValue('');
    expect(screen.getByText('Check the marked fields')).toBeVisible();
  });

  it('refuses a value that has gone stale', async () => {
    const {send} = await atTakeReading();
    await screen.findByText('Probe connected');
    stopTheClock();
    await send('T=61;CO2=12.5');
    act(() => jest.advanceTimersByTime(staleAfterMs));
    await tapAfterPause('Keep');
    expect(screen.getByText('The probe has stopped sending')).toBeVisible();
    expect(position('Bottom')).toBeChecked();
  });
});

describe('saving early', () => {
  it('leaves out the position that was only moved on to', async () => {
    const {keep, send, savedReadings} = await atTakeReading();
    await keep(61);
    await send('T=61.1;CO2=12.5');
    await tapAfterPause('Save');
    expect(await savedReadings()).toMatchObject([{position: 'bottom'}]);
  });

  it('takes the live values of a position that was picked', async () => {
    const {keep, send, savedReadings} = await atTakeReading();
    await keep(61);
    await tap('Top');
    await send('T=63;CO2=12.5');
    await tapAfterPause('Save');
    expect(await savedReadings()).toMatchObject([
      {position: 'bottom', tempC: 61},
      {position: 'top', tempC: 63},
    ]);
  });
});

describe('a kept position', () => {
  const backAtKeptBottom = async () => {
    const yard = await atTakeReading();
    await yard.keep(61, 62);
    await tap('Bottom');
    return yard;
  };

  it('is not overwritten by looking at it', async () => {
    const {send} = await backAtKeptBottom();
    await send('T=20;CO2=0.1');
    expect(field('Temperature')).toHaveDisplayValue('61.0');
  });

  it('can be measured again', async () => {
    const {keep} = await backAtKeptBottom();
    await tap('Measure again');
    await keep(58);
    expect(position('Bottom')).toHaveTextContent(/58.0 °C/);
  });

  it('can be cleared, and then stays out of the set', async () => {
    const {send, savedReadings} = await backAtKeptBottom();
    await tap('Clear');
    await send('T=62;CO2=12.5');
    await tapAfterPause('Save');
    expect(await savedReadings()).toMatchObject([{position: 'middle'}]);
  });
});

describe('a faulty record', () => {
  it('without T is called incomplete and fills nothing', async () => {
    const {send} = await atTakeReading();
    await send('CO2=12.5;ID=P-07');
    expect(screen.getByText('Probe sent incomplete data')).toBeVisible();
    expect(field('CO₂')).toHaveDisplayValue('');
  });

  it('without CO₂ asks for it, and cannot be kept as it is', async () => {
    const {send} = await atTakeReading();
    await send('T=64.2');
    await tapAfterPause('Keep');
    expect(screen.getByText('Not sent. Type it')).toBeVisible();
    expect(position('Bottom')).toBeChecked();
  });

  it('that is out of range is refused at the field', async () => {
    const {keep} = await atTakeReading();
    await keep(850);
    expect(screen.getByText('Must be between -20 and 100 °C')).toBeVisible();
    expect(position('Bottom')).toBeChecked();
  });
});

it('renders only the live values again as records stream in', async () => {
  const {probe, send} = await atTakeReading();
  await send('T=60;CO2=12.5');
  const renders = jest.spyOn(Text.prototype, 'render');
  for (let tenth = 0; tenth < 10; tenth++) {
    act(() => probe.send(`T=61.${tenth};CO2=12.5\n`));
  }
  const rendered = new Set(
    renders.mock.contexts.map(text => text.props.children),
  );
  renders.mockRestore();
  expect(field('Temperature')).toHaveDisplayValue('61.9');
  expect(rendered).toEqual(
    new Set(['Temperature', '°C', 'CO₂', 'O₂', 'CH₄', '%']),
  );
});
