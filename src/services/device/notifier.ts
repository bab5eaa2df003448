import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notifier} from '../../types/device';

const listeners = new Set<(windrowId: string) => void>();

// The tap that launches the app arrives twice: as an event, and as the initial
// notification. It also arrives before any screen is listening.
const tappedNoticeIds = new Set<string>();
let waitingWindrowId: string | null = null;

const deliverWaitingTap = () => {
  const windrowId = waitingWindrowId;
  if (windrowId !== null && listeners.size > 0) {
    waitingWindrowId = null;
    listeners.forEach(listener => listener(windrowId));
  }
};

const handleTap = ({id, data}: Notification) => {
  if (!id || tappedNoticeIds.has(id) || typeof data?.windrowId !== 'string') {
    return;
  }
  tappedNoticeIds.add(id);
  waitingWindrowId = data.windrowId;
  deliverWaitingTap();
};

const handleEvent = async ({type, detail}: Event) => {
  if (type === EventType.PRESS && detail.notification) {
    handleTap(detail.notification);
  }
};

/** For the entry file: Android may report a tap before it draws any screen. */
export const watchNoticeTaps = async () => {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  const launch = await notifee.getInitialNotification();
  if (launch) {
    handleTap(launch.notification);
  }
};

// Android reads a notification's title and body as HTML.
const asPlainText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;

export const notifier: Notifier = {
  askPermission: async () => {
    await notifee.requestPermission();
  },

  isAllowed: async () => {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  show: async ({id, title, body, windrowId}) => {
    const channelId = 'overheating';
    await notifee.createChannel({
      id: channelId,
      name: 'Overheating warnings',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    tappedNoticeIds.delete(id);
    await notifee.displayNotification({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: {windrowId},
      ios: {sound: 'default'},
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
        // Android 7 has no channels, and takes these from the notification.
        importance: AndroidImportance.HIGH,
        sound: 'default',
      },
    });
  },

  clear: async () => {
    waitingWindrowId = null;
    await notifee.cancelDisplayedNotifications();
  },

  onOpen: listener => {
    listeners.add(listener);
    deliverWaitingTap();
    return () => {
      listeners.delete(listener);
    };
  },
};
