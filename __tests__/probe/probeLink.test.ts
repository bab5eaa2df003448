import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createScriptedProbe,
  sampleProbe,
  sampleRadio,
} from '../../dev/scriptedProbe';
import {createProbeLink} from '../../src/services/probe/probeLink';
import {connectedLink, pass, returnToApp, startedLink, statusOf} from './links';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const pick = async (link, device) => {
  link.search();
  link.pick(device);
  await pass();
};

const stateAfterRestart = async () =>
  (await startedLink()).link.state.getSnapshot();

describe('access', () => {
  test('leaves the radio alone until it is started', async () => {
    const link = createProbeLink({});
    await returnToApp();
    expect(statusOf(link)).toBe('idle');
  });

  test.each(['denied', 'deniedForGood', 'off', 'locationOff', 'unsupported'])(
    'reports %s',
    async obstacle => {
      const {link} = await startedLink(obstacle);
      expect(statusOf(link)).toBe(obstacle);
    },
  );

  test('does not ask again at each windrow after a refusal', async () => {
    const {link, probe} = await startedLink('denied');
    await link.start();
    expect(probe.askAccess).toHaveBeenCalledTimes(1);
  });

  test('asks again when the user wants to enable it', async () => {
    const {link, probe} = await startedLink('denied');
    probe.askAccess.mockResolvedValue('ready');
    await link.enable();
    expect(statusOf(link)).toBe('noProbe');
  });

  test.each(['deniedForGood', 'off', 'locationOff'])(
    'opens the settings for %s',
    async obstacle => {
      const {link, probe} = await startedLink(obstacle);
      await link.enable();
      expect(probe.openedSettings).toEqual([obstacle]);
    },
  );

  test('checks again on return from the settings', async () => {
    const {link, probe} = await startedLink('deniedForGood');
    probe.checkAccess = async () => 'ready';
    await returnToApp();
    expect(statusOf(link)).toBe('noProbe');
  });

  test('says off, not lost, when Bluetooth is switched off', async () => {
    const {link, probe} = await connectedLink();
    probe.setAccess('off');
    await pass();
    expect(statusOf(link)).toBe('off');
  });

  test('reconnects when Bluetooth is switched on again', async () => {
    const {link, probe} = await connectedLink();
    probe.setAccess('off');
    await pass();
    probe.setAccess('ready');
    await pass();
    expect(statusOf(link)).toBe('connected');
  });

  test('reports an obstacle that only the search ran into', async () => {
    const {link, probe} = await startedLink();
    link.search();
    probe.scan.mock.lastCall[0].onObstacle('locationOff');
    expect(statusOf(link)).toBe('locationOff');
  });
});

describe('choosing a probe', () => {
  test('lists each device once, in the order found', async () => {
    const {link, probe} = await startedLink();
    link.search();
    await pass();
    probe.comeIntoRange();
    expect(link.state.getSnapshot().found).toEqual([sampleRadio, sampleProbe]);
  });

  test('names the device while connecting', async () => {
    const {link} = await startedLink();
    link.pick(sampleProbe);
    expect(link.state.getSnapshot()).toEqual({
      status: 'connecting',
      device: sampleProbe,
    });
  });

  test('connects to the picked probe by itself after a restart', async () => {
    const {link} = await startedLink();
    await pick(link, sampleProbe);
    expect(await stateAfterRestart()).toEqual({
      status: 'connected',
      device: sampleProbe,
    });
  });

  test('says that a device is not a probe', async () => {
    const {link} = await startedLink();
    await pick(link, sampleRadio);
    expect(link.state.getSnapshot()).toEqual({
      status: 'notAProbe',
      device: sampleRadio,
    });
  });

  test('does not try such a device again', async () => {
    const {link, probe} = await startedLink();
    await pick(link, sampleRadio);
    await pass(60_000);
    expect(probe.connect).toHaveBeenCalledTimes(1);
  });

  test('a wrong pick does not replace the remembered probe', async () => {
    const {link} = await connectedLink();
    await pick(link, sampleRadio);
    expect((await stateAfterRestart()).device).toEqual(sampleProbe);
  });

  test('a cancelled search goes back to the probe from before', async () => {
    const {link} = await connectedLink();
    link.search();
    link.cancelSearch();
    await pass();
    expect(statusOf(link)).toBe('connected');
  });

  test('lets go of a forgotten probe', async () => {
    const {link, probe} = await connectedLink();
    await link.forget();
    expect([statusOf(link), probe.isConnected()]).toEqual(['noProbe', false]);
  });

  test('a forgotten probe stays forgotten after a restart', async () => {
    const {link} = await connectedLink();
    await link.forget();
    expect(await stateAfterRestart()).toEqual({status: 'noProbe'});
  });

  test('offers a new choice when the remembered probe cannot be read', async () => {
    jest.spyOn(AsyncStorage, 'getItem').mockResolvedValue('{"id":');
    expect(await stateAfterRestart()).toEqual({status: 'noProbe'});
  });

  test('connects even if the choice cannot be stored', async () => {
    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('Full'));
    const {link} = await startedLink();
    await pick(link, sampleProbe);
    expect(statusOf(link)).toBe('connected');
  });
});

describe('staying connected', () => {
  test('keeps one connection from one windrow to the next', async () => {
    const {link, probe} = await connectedLink();
    await link.start();
    expect(probe.connect).toHaveBeenCalledTimes(1);
  });

  test('names the probe that it has lost', async () => {
    const {link, probe} = await connectedLink();
    probe.goOutOfRange();
    expect(link.state.getSnapshot()).toEqual({
      status: 'lost',
      device: sampleProbe,
    });
  });

  test('reconnects within a second of a dropped link', async () => {
    const {link, probe} = await connectedLink();
    probe.dropLink();
    await pass(1000);
    expect(statusOf(link)).toBe('connected');
  });

  test('reconnects within a second after ten minutes out of range', async () => {
    const {link, probe} = await connectedLink();
    probe.goOutOfRange();
    await pass(600_000);
    probe.comeIntoRange();
    await pass(1000);
    expect(statusOf(link)).toBe('connected');
  });

  test('starts three scans in 30 seconds out of range', async () => {
    const {probe} = await connectedLink();
    probe.goOutOfRange();
    await pass(30_000);
    expect(probe.scan).toHaveBeenCalledTimes(3);
  });

  test('reconnects on a phone whose scans find nothing', async () => {
    const {link, probe} = await connectedLink();
    probe.scan.mockReturnValue(() => {});
    probe.dropLink();
    await pass(11_000);
    expect(statusOf(link)).toBe('connected');
  });
});

describe('a released link', () => {
  test('lets go of the probe', async () => {
    const {link, probe} = await connectedLink();
    link.release();
    await returnToApp();
    expect([statusOf(link), probe.isConnected()]).toEqual(['idle', false]);
  });

  test('stops looking for a lost probe', async () => {
    const {link, probe} = await connectedLink();
    probe.goOutOfRange();
    await pass();
    link.release();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('ignores an answer to the permission prompt', async () => {
    const link = createProbeLink(createScriptedProbe());
    const starting = link.start();
    link.release();
    await starting;
    expect(statusOf(link)).toBe('idle');
  });

  test('connects again when started', async () => {
    const {link} = await connectedLink();
    link.release();
    await link.start();
    await pass();
    expect(statusOf(link)).toBe('connected');
  });
});
