import {Buffer} from 'buffer';
import fc from 'fast-check';
import {
  createFramer,
  gapAfterFullPacketMs,
  maxRecordBytes,
  quietGapMs,
} from '../../src/services/probe/framer';

jest.useFakeTimers();

const justConnected = () => {
  const records = [];
  const onOverflow = jest.fn();
  const framer = createFramer({
    onInStep: () => {},
    onRecord: record => records.push(record),
    onOverflow,
  });
  const receive = (...packets) =>
    packets.forEach(packet => framer.push(Buffer.from(packet)));
  return {framer, receive, records, onOverflow};
};

const listening = () => {
  const connection = justConnected();
  jest.advanceTimersByTime(quietGapMs);
  return connection;
};

const fallSilent = () => jest.advanceTimersByTime(gapAfterFullPacketMs);

describe('the end of a record', () => {
  test.each(['\n', '\r', '\r\n', '\0'])('is a line end, %j', lineEnd => {
    const {receive, records} = listening();
    receive(`T=64.2${lineEnd}T=64.3${lineEnd}`);
    expect(records).toEqual(['T=64.2', 'T=64.3']);
  });

  test('is a quiet gap', () => {
    const {receive, records} = listening();
    receive('T=64.2;CO2=12.5;ID=P', '-07');
    jest.advanceTimersByTime(quietGapMs);
    expect(records).toEqual(['T=64.2;CO2=12.5;ID=P-07']);
  });

  test('is a repeated key', () => {
    const {receive, records} = listening();
    receive('T=64.2;CO2=12.5; t =64.3');
    expect(records).toEqual(['T=64.2;CO2=12.5;']);
  });

  test('is found when the next record follows with nothing between', () => {
    const {receive, records} = listening();
    receive('T=64.2;ID=P-07', 'T=64.3;ID=P-07');
    expect(records).toEqual(['T=64.2;ID=P-07']);
  });

  test('is not a repeated unknown key', () => {
    const {receive, records} = listening();
    receive('T=64.2;X=1;X=2;CO2=12.5\n');
    expect(records).toEqual(['T=64.2;X=1;X=2;CO2=12.5']);
  });

  test('is not a T that follows other keys', () => {
    const {receive, records} = listening();
    receive('ID=P-07;CO2=12.5;T=64.2\n');
    expect(records).toEqual(['ID=P-07;CO2=12.5;T=64.2']);
  });

  test('is not a delay of seconds after the first 20 bytes', () => {
    const {receive, records} = listening();
    receive('T=64.2;CO2=12.5;O2=8');
    jest.advanceTimersByTime(5000);
    receive('.1;CH4=0.3;ID=P-07\n');
    expect(records).toEqual(['T=64.2;CO2=12.5;O2=8.1;CH4=0.3;ID=P-07']);
  });
});

test('a record of exactly 20 bytes arrives after the longer gap', () => {
  const {receive, records} = listening();
  receive('T=78;CO2=9.5;ID=P-07');
  fallSilent();
  expect(records).toEqual(['T=78;CO2=9.5;ID=P-07']);
});

test('a record without T does not lend its gases to the next one', () => {
  const {receive, records} = listening();
  receive('CO2=1;T=62;CO2=2;T=63;CO2=3\n');
  expect(records).toEqual(['CO2=1;', 'T=62;CO2=2;', 'T=63;CO2=3']);
});

test('drops the first 20 bytes when the connection closes', () => {
  const {framer, receive, records} = listening();
  receive('T=64.2;CO2=12.5;O2=8');
  framer.close();
  fallSilent();
  expect(records).toEqual([]);
});

test('does not take the tail of BAT=87 for a temperature on joining', () => {
  const {receive, records} = justConnected();
  receive('T=87;ID=P-07\n', 'T=64.2;BAT=87;ID=P-07\n');
  expect(records).toEqual(['T=64.2;BAT=87;ID=P-07']);
});

describe('a record over the limit', () => {
  const overlong = `T=1;X=${'x'.repeat(maxRecordBytes)};CO2=2\n`;

  test('is reported', () => {
    const {receive, onOverflow} = listening();
    receive(overlong);
    expect(onOverflow).toHaveBeenCalledTimes(1);
  });

  test('is dropped whole, and the next one is heard', () => {
    const {receive, records} = listening();
    receive(overlong, 'T=64.2\n');
    expect(records).toEqual(['T=64.2']);
  });
});

describe('however records are split and joined', () => {
  const seeded = {seed: 20270114, numRuns: 1000};
  const measure = fc.integer({min: -2000, max: 10000}).map(n => n / 100);
  const name = fc.string({
    unit: fc.constantFrom(...'PTC-07 üßİ温🌡'),
    maxLength: 12,
  });
  const optional = (key, value) =>
    fc.option(value.map(text => `${key}=${text}`));
  const record = fc
    .tuple(
      measure.map(value => `T=${value}`),
      optional('CO2', measure),
      optional('O2', measure),
      optional('BAT', measure),
      optional('CH4', measure),
      optional('ID', name),
    )
    .map(fields => fields.filter(Boolean).join(';'));
  const stream = fc.record({
    sent: fc.array(record, {minLength: 3}),
    between: fc.constantFrom('\n', '\r\n', ';', ''),
    sizes: fc.infiniteStream(fc.integer({min: 1, max: 60})),
  });

  const hear = ({receive, records}, bytes, sizes) => {
    const rest = [...bytes];
    while (rest.length > 0) {
      receive(rest.splice(0, sizes.next().value));
      jest.advanceTimersByTime(quietGapMs - 1);
    }
    fallSilent();
    return records.map(text => text.replace(/;$/, ''));
  };

  test('each arrives whole, once and in order', () => {
    fc.assert(
      fc.property(stream, ({sent, between, sizes}) => {
        const bytes = Buffer.from(sent.join(between));
        expect(hear(listening(), bytes, sizes)).toEqual(sent);
      }),
      seeded,
    );
  });

  test('joining at any byte of the first skips it, and at most one more', () => {
    fc.assert(
      fc.property(stream, fc.nat(), ({sent, between, sizes}, offset) => {
        const missed = offset % Buffer.byteLength(sent[0]);
        const bytes = Buffer.from(sent.join(between)).subarray(missed);
        const heard = hear(justConnected(), bytes, sizes);
        expect([sent.slice(1), sent.slice(2)]).toContainEqual(heard);
      }),
      seeded,
    );
  });
});
