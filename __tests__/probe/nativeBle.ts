import {Buffer} from 'buffer';

export const probeAddress = 'C4:7F:51:00:AB:07';
export const nordicUart = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';

export const errorCodes = {
  cancelled: 2,
  disconnected: 201,
  notConnected: 205,
  mtuRefused: 206,
  notDiscovered: 303,
  scanFailed: 600,
  locationOff: 601,
};

const asJson = errorCode => JSON.stringify({errorCode});
const failure = errorCode => new Error(asJson(errorCode));

/**
 * Stands in for react-native-ble-plx's native module, as its Android source
 * behaves. The library's own JavaScript runs on top of it. `radio` is what a
 * test sets and sees.
 */
export const createNativeBle = emit => {
  const monitors = new Map();
  let isDiscovered = false;
  let abortAttempt = null;

  const disconnect = errorCode => {
    radio.isConnected = false;
    isDiscovered = false;
    monitors.forEach(reject => reject(failure(errorCode)));
    monitors.clear();
    emit('DisconnectionEvent', [null, {id: probeAddress}]);
  };

  const radio = {
    state: 'PoweredOn',
    isInRange: true,
    refusesMtu: false,
    services: {
      '0000180f-0000-1000-8000-00805f9b34fb': [
        {uuid: 'battery', isNotifiable: true},
      ],
      [nordicUart]: [{uuid: 'input'}, {uuid: 'output', isNotifiable: true}],
    },
    clientsMade: 0,
    scanStarts: [],
    isScanning: false,
    isConnected: false,
    mtu: 23,
    monitored: null,
    switchTo: state => {
      radio.state = state;
      emit('StateChangeEvent', state);
    },
    advertise: device =>
      emit('ScanEvent', [null, {id: probeAddress, ...device}]),
    failScan: errorCode => {
      radio.isScanning = false;
      emit('ScanEvent', [asJson(errorCode), null]);
    },
    notify: text => {
      const value = Buffer.from(text).toString('base64');
      monitors.forEach((_, transaction) =>
        emit('ReadEvent', [null, {value}, transaction]),
      );
    },
    dropLink: () => disconnect(errorCodes.disconnected),
  };

  const nativeModule = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: () => {},
    removeListeners: () => {},
    createClient: () => radio.clientsMade++,
    state: async () => radio.state,
    startDeviceScan: async () => {
      radio.scanStarts.push(Date.now());
      radio.isScanning = true;
      if (radio.scanStarts.filter(at => Date.now() - at < 30_000).length > 5) {
        radio.failScan(errorCodes.scanFailed);
      }
    },
    stopDeviceScan: async () => {
      radio.isScanning = false;
    },
    isDeviceConnected: () =>
      new Promise(resolve => setTimeout(() => resolve(radio.isConnected), 10)),
    connectToDevice: (id, options) =>
      new Promise((resolve, reject) => {
        if (radio.isInRange) {
          radio.isConnected = true;
          resolve({id});
          return;
        }
        abortAttempt = () => reject(failure(errorCodes.cancelled));
        if (options?.timeout) {
          setTimeout(abortAttempt, options.timeout);
        }
      }),
    cancelDeviceConnection: async id => {
      if (!radio.isConnected && !abortAttempt) {
        throw failure(errorCodes.notConnected);
      }
      abortAttempt?.();
      abortAttempt = null;
      disconnect(errorCodes.cancelled);
      return {id};
    },
    requestMTUForDevice: async (id, mtu) => {
      if (radio.refusesMtu) {
        throw failure(errorCodes.mtuRefused);
      }
      radio.mtu = mtu;
      return {id};
    },
    discoverAllServicesAndCharacteristicsForDevice: async id => {
      if (!radio.isConnected) {
        throw failure(errorCodes.notConnected);
      }
      isDiscovered = true;
      return {id};
    },
    servicesForDevice: async () => {
      if (!isDiscovered) {
        throw failure(errorCodes.notDiscovered);
      }
      return Object.keys(radio.services).map(uuid => ({id: uuid, uuid}));
    },
    characteristicsForService: async service =>
      radio.services[service].map(found => ({id: found.uuid, ...found})),
    monitorCharacteristic: (id, transaction) => {
      radio.monitored = id;
      return new Promise((_, reject) => monitors.set(transaction, reject));
    },
    cancelTransaction: async transaction => {
      monitors.get(transaction)?.(failure(errorCodes.cancelled));
      monitors.delete(transaction);
    },
  };

  return {radio, nativeModule};
};
