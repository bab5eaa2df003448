import {createNativeBle} from './nativeBle';

jest.useFakeTimers();

export const pass = (ms = 100) => jest.advanceTimersByTimeAsync(ms);

/** Loads the adapter and the library afresh, as a launch of the app does. */
const launch = (OS, Version, radioSettings) => {
  jest.resetModules();
  jest.clearAllTimers();
  const {
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  Object.defineProperties(Platform, {
    OS: {value: OS},
    Version: {value: Version},
  });
  const {radio, nativeModule} = createNativeBle((event, value) =>
    DeviceEventEmitter.emit(event, value),
  );
  Object.assign(radio, radioSettings);
  NativeModules.BlePlx = nativeModule;
  const {
    bluetoothProbe,
  } = require('../../src/services/device/bluetooth/bluetoothProbe');
  return {source: bluetoothProbe, radio, linking: Linking};
};

export const iPhone = radioSettings => launch('ios', '18.0', radioSettings);

export const androidPhone = ({
  apiLevel = 34,
  answer = 'granted',
  ...radioSettings
} = {}) => {
  const phone = launch('android', apiLevel, radioSettings);
  const {PermissionsAndroid} = require('react-native');
  const permissions = {};
  PermissionsAndroid.check = async name => permissions[name] === 'granted';
  PermissionsAndroid.requestMultiple = async names => {
    names.forEach(name => (permissions[name] = answer));
    return {...permissions};
  };
  const grantInSettings = () =>
    Object.keys(permissions).forEach(name => (permissions[name] = 'granted'));
  return {...phone, permissions, grantInSettings};
};
