import {readingSchema} from '../../domain/log';
import {staleAfterMs} from '../../src/services/probe/sampler';
import {connectedLink, pass, returnToApp} from './links';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const sampleOf = link => link.sample.getSnapshot();

const linkThatHeard = async text => {
  const {link, probe} = await connectedLink();
  probe.send(text);
  return {link, probe};
};

test('holds the values of the latest record', async () => {
  const {link} = await linkThatHeard('T=64.2;CO2=12.5;ID=P-07');
  await pass();
  expect(sampleOf(link)).toEqual({
    kind: 'live',
    values: {
      tempC: 64.2,
      co2Pct: 12.5,
      o2Pct: null,
      ch4Pct: null,
      probeId: 'P-07',
    },
  });
});

test('does not fill a missing CO2 from the record before', async () => {
  const {link} = await linkThatHeard('T=64.2;CO2=12.5\nT=65\n');
  expect(sampleOf(link).values).toMatchObject({tempC: 65, co2Pct: null});
});

test('is incomplete after a record without T', async () => {
  const {link} = await linkThatHeard('T=64.2\nCO2=12.5;ID=P-07\n');
  expect(sampleOf(link)).toEqual({kind: 'incomplete'});
});

test('is incomplete after text that never ends', async () => {
  const {link} = await linkThatHeard('x'.repeat(5000));
  expect(sampleOf(link)).toEqual({kind: 'incomplete'});
});

test('goes stale when the probe falls silent', async () => {
  const {link} = await linkThatHeard('T=64.2\n');
  await pass(staleAfterMs);
  expect(sampleOf(link)).toEqual({kind: 'stale'});
});

test('stays live while the probe repeats a value', async () => {
  const {link, probe} = await linkThatHeard('T=64.2\n');
  await pass(staleAfterMs - 1);
  probe.send('T=64.2\n');
  await pass(staleAfterMs - 1);
  expect(sampleOf(link).kind).toBe('live');
});

test('is gone when the link drops', async () => {
  const {link, probe} = await linkThatHeard('T=64.2\n');
  probe.dropLink();
  expect(sampleOf(link)).toEqual({kind: 'waiting'});
});

test('is gone when the app returns from the background', async () => {
  const {link} = await linkThatHeard('T=64.2\n');
  await returnToApp();
  expect(sampleOf(link)).toEqual({kind: 'waiting'});
});

test('half a record is not completed by the next connection', async () => {
  const {link, probe} = await linkThatHeard('T=64.2;CO2=12.5;O2=8');
  probe.dropLink();
  await pass();
  probe.send('.1;CH4=0.3\n');
  expect(sampleOf(link)).toEqual({kind: 'incomplete'});
});

describe('after a change of position', () => {
  test('the value from before is gone', async () => {
    const {link} = await linkThatHeard('T=64.2\n');
    link.discardSample();
    expect(sampleOf(link)).toEqual({kind: 'waiting'});
  });

  test('a record that a later packet completes is an old one', async () => {
    const {link, probe} = await linkThatHeard('T=64.2;CO2=12.5;O2=8');
    link.discardSample();
    probe.send('.1\n');
    expect(sampleOf(link)).toEqual({kind: 'waiting'});
  });

  test('a record that a quiet gap completes is an old one', async () => {
    const {link} = await linkThatHeard('T=64.2;CO2=12.5');
    link.discardSample();
    await pass();
    expect(sampleOf(link)).toEqual({kind: 'waiting'});
  });

  test('a record of which only the first letter had come is an old one', async () => {
    const {link, probe} = await linkThatHeard('T=64.2;ID=P-07T');
    link.discardSample();
    probe.send('=64.3;ID=P-07\n');
    expect(sampleOf(link)).toEqual({kind: 'waiting'});
  });

  test('the first record that begins afterwards counts', async () => {
    const {link, probe} = await linkThatHeard('T=64.2;ID=P-07');
    link.discardSample();
    probe.send('T=51;ID=P-07\n');
    expect(sampleOf(link).values.tempC).toBe(51);
  });
});

test('ten records a second notify only those who watch the sample', async () => {
  const {link, probe} = await connectedLink();
  const notified = {state: 0, sample: 0};
  link.state.subscribe(() => notified.state++);
  link.sample.subscribe(() => notified.sample++);
  probe.startDrifting(100);
  await pass(1000);
  expect(notified).toEqual({state: 0, sample: 10});
});

test('the scripted probe drifts within what a reading takes', async () => {
  const {link, probe} = await connectedLink();
  const readings = [];
  link.sample.subscribe(() =>
    readings.push({...sampleOf(link).values, position: 'top', source: 'probe'}),
  );
  probe.startDrifting();
  await pass(300_000);
  expect(readingSchema.array().parse(readings)).toHaveLength(300);
});
