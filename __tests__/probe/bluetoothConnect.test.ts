import {probeAddress} from './nativeBle';
import {androidPhone, iPhone, pass} from './phones';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const connecting = phone => {
  const heard = [];
  const stop = phone.source.connect(probeAddress, {
    onConnected: () => heard.push('connected'),
    onPacket: bytes => heard.push([...bytes]),
    onEnd: reason => heard.push(reason),
  });
  return {...phone, heard, stop};
};

const connected = async (phone = androidPhone()) => {
  const connection = connecting(phone);
  await pass();
  return connection;
};

test('passes on the bytes of a notification as they are', async () => {
  const {radio, heard} = await connected();
  radio.notify([0x54, 0xc3]);
  expect(heard).toEqual(['connected', [0x54, 0xc3]]);
});

test('listens to the serial service, not to the battery level', async () => {
  expect((await connected()).radio.monitored).toBe('output');
});

test('listens to an HM-10', async () => {
  const services = {
    '0000ffe0-0000-1000-8000-00805f9b34fb': [
      {uuid: 'output', isNotifiable: true},
    ],
  };
  const {radio} = await connected(iPhone({services}));
  expect(radio.monitored).toBe('output');
});

test('passes over the control point of a Microchip module', async () => {
  const services = {
    '49535343-fe7d-4ae5-8fa9-9fafd205e455': [
      {uuid: '49535343-4c8a-39b3-2f49-511cff073b7e', isNotifiable: true},
      {uuid: 'output', isNotifiable: true},
    ],
  };
  const {radio} = await connected(androidPhone({services}));
  expect(radio.monitored).toBe('output');
});

test('a device without a serial service is not a probe, and is let go', async () => {
  const {radio, heard} = await connected(androidPhone({services: {}}));
  expect([heard, radio.isConnected]).toEqual([['notAProbe'], false]);
});

test('asks for packets that hold a whole record', async () => {
  expect((await connected()).radio.mtu).toBe(247);
});

test('connects to a probe that refuses larger packets', async () => {
  const {heard} = await connected(androidPhone({refusesMtu: true}));
  expect(heard).toEqual(['connected']);
});

test('gives up on a probe that does not answer', async () => {
  const {heard} = connecting(androidPhone({isInRange: false}));
  await pass(11_000);
  expect(heard).toEqual(['lost']);
});

test('reports a loss once, though the library reports it twice', async () => {
  const {radio, heard} = await connected();
  radio.dropLink();
  await pass();
  expect(heard).toEqual(['connected', 'lost']);
});

test('hanging up is not reported as a loss', async () => {
  const {heard, stop} = await connected();
  stop();
  await pass();
  expect(heard).toEqual(['connected']);
});

test('lets go of a probe that connects after the attempt was stopped', async () => {
  const {radio, stop} = connecting(androidPhone());
  await pass(1);
  stop();
  await pass();
  expect(radio.isConnected).toBe(false);
});

test('stopping one attempt does not end the next', async () => {
  const phone = androidPhone();
  const first = connecting(phone);
  await pass(1);
  first.stop();
  const {radio, heard} = await connected(phone);
  expect([heard, radio.isConnected]).toEqual([['connected'], true]);
});

test.each([
  ['Android', androidPhone],
  ['iOS', iPhone],
])(
  'on %s the link hears a split record after reconnecting',
  async (_, phone) => {
    const {source, radio} = phone();
    const {createProbeLink} = require('../../src/services/probe/probeLink');
    const link = createProbeLink(source);
    await link.start();
    link.pick({id: probeAddress, name: 'P-07'});
    await pass(1000);

    radio.dropLink();
    await pass(1000);
    radio.advertise({name: 'P-07'});
    await pass(1000);
    radio.notify('T=64.2;CO2=12.5;O2=8');
    radio.notify('.1;CH4=0.3;ID=P-07');
    await pass(1000);

    expect(link.sample.getSnapshot().values.o2Pct).toBe(8.1);
  },
);
