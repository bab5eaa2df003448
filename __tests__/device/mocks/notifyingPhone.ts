const eventName = 'app.notifee.notification-event';

/** Starts the notifier afresh on notifee's own JavaScript, with a mocked native side. */
export const launch = async (os, {byTapOn = null} = {}) => {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');

  const native = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    requestPermission: jest.fn(async () => ({})),
    getNotificationSettings: jest.fn(async () => ({})),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    cancelDisplayedNotifications: jest.fn(async () => {}),
    getInitialNotification: async () => byTapOn && {notification: byTapOn},
  };
  const backgroundTasks = new Map();
  Platform.OS = os;
  NativeModules.NotifeeApiModule = native;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, makeTask) =>
      backgroundTasks.set(name, makeTask),
    );

  const {EventType} = require('@notifee/react-native');
  const {
    notifier,
    watchNoticeTaps,
  } = require('../../../src/services/device/notifier');
  await watchNoticeTaps();

  const inForeground = type => notification =>
    DeviceEventEmitter.emit(eventName, {type, detail: {notification}});
  const inBackground = type => notification =>
    backgroundTasks.get(eventName)()({type, detail: {notification}});

  return {
    notifier,
    native,
    lastShown: () => native.displayNotification.mock.lastCall[0],
    tap: inForeground(EventType.PRESS),
    tapInBackground: inBackground(EventType.PRESS),
    swipeAway: inForeground(EventType.DISMISSED),
  };
};
