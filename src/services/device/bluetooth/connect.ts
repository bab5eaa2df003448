import {Buffer} from 'buffer';
import type {Characteristic, Device, Subscription} from 'react-native-ble-plx';
import type {
  ConnectionEnd,
  ConnectionListener,
  Stop,
} from '../../probe/probeSource';
import {bleManager} from './manager';
import {discoverSerialOutput} from './serialServices';

const connectTimeoutMs = 10_000;
const wantedMtu = 247;

/** The library cancels by device, so a late cancel would end the next connection. */
let lastHangUp: Promise<void> = Promise.resolve();

/** The library rejects if there is nothing to cancel. */
const cancel = (deviceId: string) =>
  bleManager()
    .cancelDeviceConnection(deviceId)
    .catch(() => null);

const hangUp = async (deviceId: string, attempt: Promise<Device | null>) => {
  await cancel(deviceId);
  // On Android a cancel can overtake the attempt, which then still connects.
  await attempt.catch(() => null);
  await cancel(deviceId);
};

export const connect = (
  deviceId: string,
  listener: ConnectionListener,
): Stop => {
  let subscriptions: Subscription[] = [];
  let isOver = false;

  const attempt = lastHangUp.then(() =>
    isOver
      ? null
      : bleManager().connectToDevice(deviceId, {timeout: connectTimeoutMs}),
  );

  const stop = () => {
    if (!isOver) {
      isOver = true;
      subscriptions.forEach(subscription => subscription.remove());
      lastHangUp = hangUp(deviceId, attempt);
    }
  };

  // One loss is reported by both subscriptions, and removing one is an error too.
  const end = (reason: ConnectionEnd) => {
    if (!isOver) {
      stop();
      listener.onEnd(reason);
    }
  };

  const listenTo = (output: Characteristic) => {
    subscriptions = [
      bleManager().onDeviceDisconnected(deviceId, () => end('lost')),
      output.monitor((error, notification) => {
        if (error) {
          end('lost');
        } else if (notification?.value && !isOver) {
          listener.onPacket(Buffer.from(notification.value, 'base64'));
        }
      }),
    ];
    listener.onConnected();
  };

  const setUp = async () => {
    const device = await attempt;
    if (!device || isOver) {
      return;
    }
    // Asked apart from connecting, where a refusal would fail the connection.
    await device.requestMTU(wantedMtu).catch(() => null);
    const output = await discoverSerialOutput(device);
    if (!output) {
      end('notAProbe');
    } else if (!isOver) {
      listenTo(output);
    }
  };

  setUp().catch(() => end('lost'));
  return stop;
};
