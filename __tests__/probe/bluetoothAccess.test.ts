import {androidPhone, iPhone, pass} from './phones';

describe('on iOS', () => {
  test('importing the adapter makes no manager, so nothing prompts at launch', () => {
    expect(iPhone().radio.clientsMade).toBe(0);
  });

  test('one manager is made on first use and kept', async () => {
    const {source, radio} = iPhone();
    await source.askAccess();
    await source.checkAccess();
    expect(radio.clientsMade).toBe(1);
  });

  test.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'deniedForGood'],
    ['Unsupported', 'unsupported'],
  ])('waits out the prompt, then reads %s as %s', async (state, access) => {
    const {source, radio} = iPhone({state: 'Unknown'});
    const answer = source.askAccess();
    await pass(20_000);
    radio.switchTo(state);
    expect(await answer).toBe(access);
  });

  test('opens the app’s own settings when Bluetooth is off', async () => {
    const {source, linking} = iPhone();
    await source.openSettings('off');
    expect(linking.openSettings).toHaveBeenCalled();
  });
});

describe('on Android', () => {
  test.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('API level %i asks for %j', async (apiLevel, names) => {
    const {source, permissions} = androidPhone({apiLevel});
    await source.askAccess();
    expect(Object.keys(permissions)).toEqual(
      names.map(name => `android.permission.${name}`),
    );
  });

  test.each([
    ['granted', 'ready'],
    ['denied', 'denied'],
    ['never_ask_again', 'deniedForGood'],
  ])('with the radio on, the answer %s gives %s', async (answer, access) => {
    expect(await androidPhone({answer}).source.askAccess()).toBe(access);
  });

  test('a check never prompts', async () => {
    const {source, permissions} = androidPhone();
    await source.checkAccess();
    expect(permissions).toEqual({});
  });

  test('a later check still knows of a denial for good', async () => {
    const {source} = androidPhone({answer: 'never_ask_again'});
    await source.askAccess();
    expect(await source.checkAccess()).toBe('deniedForGood');
  });

  test('a permission given in the settings lifts a denial for good', async () => {
    const {source, grantInSettings} = androidPhone({answer: 'never_ask_again'});
    await source.askAccess();
    grantInSettings();
    expect(await source.checkAccess()).toBe('ready');
  });

  test('a phone without Bluetooth LE is unsupported, not denied', async () => {
    const {source} = androidPhone({state: 'Unsupported', answer: 'denied'});
    expect(await source.askAccess()).toBe('unsupported');
  });

  test.each([
    ['off', 'android.settings.BLUETOOTH_SETTINGS'],
    ['locationOff', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])('%s opens %s', async (obstacle, intent) => {
    const {source, linking} = androidPhone();
    await source.openSettings(obstacle);
    expect(linking.sendIntent).toHaveBeenCalledWith(intent);
  });

  test('a denial for good opens the app’s own settings', async () => {
    const {source, linking} = androidPhone();
    await source.openSettings('deniedForGood');
    expect(linking.openSettings).toHaveBeenCalled();
  });
});

test('reports changes of the radio until stopped', () => {
  const {source, radio} = androidPhone();
  const listener = jest.fn();
  const stop = source.onAccessChange(listener);
  radio.switchTo('PoweredOff');
  stop();
  radio.switchTo('PoweredOn');
  expect(listener).toHaveBeenCalledTimes(1);
});
