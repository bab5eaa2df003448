import {act, screen} from '@testing-library/react-native';
import {releaseAfterMs} from '../../src/context/ProbeContext';
import {tap} from '../support/hands';
import {
  atTakeReading,
  field,
  openTakeReading,
  pressBack,
  stopTheClock,
  tapAfterPause,
  typeValues,
} from './yard';

const whileConnected = async options => {
  const yard = await atTakeReading(options);
  await screen.findByText('Probe connected');
  return yard;
};

describe('without Bluetooth', () => {
  it('shows the enable prompt and takes manual entry when permission is denied', async () => {
    const {savedReadings} = await atTakeReading({access: 'denied'});
    expect(await screen.findByText('Bluetooth is not allowed')).toBeVisible();
    await typeValues('64.2');
    await tapAfterPause('Save');
    expect(await savedReadings()).toMatchObject([{tempC: 64.2}]);
  });

  it('connects once the permission is given', async () => {
    const {probe} = await atTakeReading({access: 'denied'});
    await screen.findByText('Bluetooth is not allowed');
    probe.askAccess = async () => {
      probe.setAccess('ready');
      return 'ready';
    };
    await tap('Allow');
    expect(await screen.findByText('Probe connected')).toBeVisible();
  });

  it.each([
    ['Bluetooth is blocked', 'Settings', 'deniedForGood'],
    ['Bluetooth is off', 'Turn on', 'off'],
    ['Location is off', 'Turn on', 'locationOff'],
  ])('leads from “%s” to the settings', async (words, wayOut, access) => {
    const {probe} = await atTakeReading({access});
    await screen.findByText(words);
    await tap(wayOut);
    expect(probe.openedSettings).toEqual([access]);
  });

  it('says when the phone has none', async () => {
    await atTakeReading({access: 'unsupported'});
    expect(await screen.findByText(/has no Bluetooth LE/)).toBeVisible();
  });
});

describe('picking a probe', () => {
  it('connects to the one picked from the list', async () => {
    await atTakeReading({knowsProbe: false});
    await tap('Find probe');
    await tap('Probe P-07');
    expect(screen.getByText('Connecting…')).toBeVisible();
    expect(await screen.findByText('Probe connected')).toBeVisible();
  });

  it('says when the device is not a probe', async () => {
    await atTakeReading({knowsProbe: false});
    await tap('Find probe');
    await tap('Loader radio');
    expect(await screen.findByText('That device is not a probe')).toBeVisible();
  });

  it('returns to the old probe when the list is closed', async () => {
    await whileConnected();
    await tap('Change probe');
    await tap('Close');
    expect(await screen.findByText('Probe connected')).toBeVisible();
  });

  it('can be given up for working by hand', async () => {
    await whileConnected();
    await tap('Change probe');
    await tap('Work without a probe');
    expect(await screen.findByText('No probe yet')).toBeVisible();
  });

  it('ends when the screen is left', async () => {
    await atTakeReading({knowsProbe: false});
    await tap('Find probe');
    pressBack();
    await tap('Take reading');
    expect(await screen.findByText('No probe yet')).toBeVisible();
  });
});

describe('the link', () => {
  it('says that the probe is lost, and finds it again without a tap', async () => {
    const {probe} = await whileConnected();
    act(probe.goOutOfRange);
    expect(screen.getByText(/Probe lost/)).toBeVisible();
    probe.comeIntoRange();
    expect(await screen.findByText('Probe connected')).toBeVisible();
  });

  it('lasts from one windrow to the next by way of the overview', async () => {
    const {probe} = await whileConnected({rows: 2});
    const connect = jest.spyOn(probe, 'connect');
    pressBack();
    pressBack();
    await openTakeReading(/Row 2/);
    expect(screen.getByText('Probe connected')).toBeVisible();
    expect(connect).not.toHaveBeenCalled();
  });

  it('offers no value that came before the screen opened', async () => {
    const {probe} = await whileConnected();
    pressBack();
    probe.send('T=61;CO2=12.5\n');
    await tap('Take reading');
    expect(field('Temperature')).toHaveDisplayValue('');
  });

  describe('some minutes after the screen was left', () => {
    const leave = async () => {
      const yard = await whileConnected();
      stopTheClock();
      pressBack();
      return yard;
    };

    it('is let go', async () => {
      const {probe} = await leave();
      act(() => jest.advanceTimersByTime(releaseAfterMs));
      expect(probe.isConnected()).toBe(false);
    });

    it('is still there for a screen that has opened since', async () => {
      const {probe} = await leave();
      await tap('Take reading');
      act(() => jest.advanceTimersByTime(releaseAfterMs));
      expect(probe.isConnected()).toBe(true);
    });
  });
});
