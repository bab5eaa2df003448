import {
  type BleError,
  BleErrorCode,
  type Device,
  ScanMode,
} from 'react-native-ble-plx';
import type {Obstacle, ScanListener, Stop} from '../../probe/probeSource';
import {bleManager} from './manager';
import {isSerialService} from './serialServices';

// Android fails an app's sixth scan in 30 seconds. The extra second is margin.
const scanLimit = {starts: 5, withinMs: 31_000};

const retryMs = 2000;

const obstacleByError: Partial<Record<BleErrorCode, Obstacle>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.BluetoothUnauthorized]: 'deniedForGood',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

let latestStarts: number[] = [];

const noteStart = () => {
  latestStarts = [...latestStarts, Date.now()].slice(-scanLimit.starts);
};

const msUntilAllowed = (): number => {
  const oldest = latestStarts.at(-scanLimit.starts);
  if (oldest === undefined) {
    return 0;
  }
  // The phone's clock may have been set back.
  const elapsed = Math.max(0, Date.now() - oldest);
  return Math.max(0, scanLimit.withinMs - elapsed);
};

/** Null for the nameless phones and beacons that fill an unfiltered scan. */
const nameOf = ({id, name, localName, serviceUUIDs}: Device): string | null =>
  localName ||
  name ||
  (serviceUUIDs?.some(isSerialService) ? `Unnamed ${id.slice(-5)}` : null);

export const scan = (listener: ScanListener): Stop => {
  let timer: ReturnType<typeof setTimeout>;

  const stop = () => {
    clearTimeout(timer);
    void bleManager().stopDeviceScan();
  };

  const onError = ({errorCode}: BleError) => {
    stop();
    const obstacle = obstacleByError[errorCode];
    if (obstacle) {
      listener.onObstacle(obstacle);
    } else {
      timer = setTimeout(start, Math.max(retryMs, msUntilAllowed()));
    }
  };

  const onResult = (error: BleError | null, device: Device | null) => {
    const name = device && nameOf(device);
    if (error) {
      onError(error);
    } else if (name) {
      listener.onFound({id: device.id, name});
    }
  };

  const start = () => {
    noteStart();
    // Unfiltered, since a probe need not advertise its service. A failure
    // arrives at the listener, not at the promise.
    void bleManager().startDeviceScan(
      null,
      {scanMode: ScanMode.LowLatency},
      onResult,
    );
  };

  timer = setTimeout(start, msUntilAllowed());
  return stop;
};
