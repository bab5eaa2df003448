import {Linking, PermissionsAndroid, Platform} from 'react-native';
import {State} from 'react-native-ble-plx';
import type {Access, Obstacle, Stop} from '../../probe/probeSource';
import {bleManager} from './manager';

const android12 = 31;

const accessByState: Record<Exclude<State, State.Unknown>, Access> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unsupported]: 'unsupported',
  // Only iOS reports this, and it never prompts twice.
  [State.Unauthorized]: 'deniedForGood',
};

const androidSettings: Partial<Record<Obstacle, string>> = {
  off: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Android says this only in its answer to a request, never to a check. */
let isDeniedForGood = false;

const androidPermissions = () => {
  const {BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION} =
    PermissionsAndroid.PERMISSIONS;
  return Number(Platform.Version) >= android12
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
};

const hasAndroidPermissions = async (): Promise<boolean> => {
  const granted = await Promise.all(
    androidPermissions().map(name => PermissionsAndroid.check(name)),
  );
  return granted.every(Boolean);
};

/** iOS reports Unknown until its prompt has been answered. */
const radioAccess = () =>
  new Promise<Access>(resolve => {
    const subscription = bleManager().onStateChange(state => {
      if (state !== State.Unknown) {
        subscription.remove();
        resolve(accessByState[state]);
      }
    }, true);
  });

export const checkAccess = async (): Promise<Access> => {
  const radio = await radioAccess();
  if (Platform.OS !== 'android' || radio === 'unsupported') {
    return radio;
  }
  // Android reports PoweredOn even when permission is denied.
  if (await hasAndroidPermissions()) {
    return radio;
  }
  return isDeniedForGood ? 'deniedForGood' : 'denied';
};

export const askAccess = async (): Promise<Access> => {
  const access = await checkAccess();
  if (access !== 'denied') {
    return access;
  }
  // The request rejects if the app has left the screen, which answers nothing.
  const answers = await PermissionsAndroid.requestMultiple(
    androidPermissions(),
  ).catch(() => ({}));
  isDeniedForGood = Object.values(answers).includes(
    PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN,
  );
  return checkAccess();
};

export const onAccessChange = (listener: () => void): Stop => {
  const subscription = bleManager().onStateChange(() => listener());
  return () => subscription.remove();
};

/**
 * The library's `enable()` never returns on Android 12 and later, and iOS lets
 * an app open only its own page of the settings.
 */
export const openSettings = (obstacle: Obstacle): Promise<void> => {
  const intent = androidSettings[obstacle];
  return Platform.OS === 'android' && intent
    ? Linking.sendIntent(intent)
    : Linking.openSettings();
};
