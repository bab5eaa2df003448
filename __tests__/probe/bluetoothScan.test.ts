import {errorCodes, nordicUart, probeAddress} from './nativeBle';
import {androidPhone, pass} from './phones';

const scanning = async (phone = androidPhone()) => {
  const listener = {onFound: jest.fn(), onObstacle: jest.fn()};
  const stop = phone.source.scan(listener);
  await pass();
  return {...phone, ...listener, stop};
};

const phoneAfterFiveScans = async () => {
  const phone = androidPhone();
  for (let count = 0; count < 5; count++) {
    (await scanning(phone)).stop();
  }
  return phone;
};

test('prefers the advertised name to the one that the phone has cached', async () => {
  const {radio, onFound} = await scanning();
  radio.advertise({name: 'HMSoft', localName: 'P-07'});
  expect(onFound).toHaveBeenCalledWith({id: probeAddress, name: 'P-07'});
});

test('leaves out a nameless device', async () => {
  const {radio, onFound} = await scanning();
  radio.advertise({name: null, serviceUUIDs: null});
  expect(onFound).not.toHaveBeenCalled();
});

test('lists a nameless device that advertises a serial service', async () => {
  const {radio, onFound} = await scanning();
  radio.advertise({name: null, serviceUUIDs: [nordicUart]});
  expect(onFound).toHaveBeenCalledWith({
    id: probeAddress,
    name: 'Unnamed AB:07',
  });
});

test('reports that location is off', async () => {
  const {radio, onObstacle} = await scanning();
  radio.failScan(errorCodes.locationOff);
  expect(onObstacle).toHaveBeenCalledWith('locationOff');
});

test('starts a failed scan again', async () => {
  const {radio} = await scanning();
  radio.failScan(errorCodes.scanFailed);
  await pass(2000);
  expect(radio.isScanning).toBe(true);
});

test('stopping ends the scan', async () => {
  const {radio, stop} = await scanning();
  stop();
  expect(radio.isScanning).toBe(false);
});

test('holds a sixth scan back until 30 seconds after the first', async () => {
  const {radio} = await scanning(await phoneAfterFiveScans());
  await pass(31_000);
  expect(radio.scanStarts[5] - radio.scanStarts[0]).toBeGreaterThan(30_000);
});

test('a scan that is stopped while held back never starts', async () => {
  const {radio, stop} = await scanning(await phoneAfterFiveScans());
  stop();
  await pass(60_000);
  expect(radio.scanStarts).toHaveLength(5);
});
