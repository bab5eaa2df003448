import AsyncStorage from '@react-native-async-storage/async-storage';
import {times} from '../../server/__tests__/support/caller';
import {NoAnswer, Refused} from '../../src/services/backend/failures';
import {retryAfterMs} from '../../src/services/outbox/sender';
import {accept, anOutbox, leftIn, newWatering} from './outboxes';

const noAnswer = () => Promise.reject(new NoAnswer());
const refuse = () =>
  Promise.reject(new Refused(422, {code: 'invalid', message: 'No'}));

const litresSentBy = send =>
  send.mock.calls.map(([, content]) => content.litres);

/** Leaves entries in storage, as a closed app does. */
const leaveUnsent = async entries => {
  const outbox = anOutbox({send: noAnswer});
  await leftIn(outbox);
  await outbox.add(entries);
  await leftIn(outbox);
  outbox.close();
};

const litresSentAfterRestart = async options => {
  const send = jest.fn(accept);
  await leftIn(anOutbox({send, ...options}));
  return litresSentBy(send);
};

const failStorage = method =>
  jest.spyOn(AsyncStorage, method).mockRejectedValue(new Error('SQLITE_FULL'));

describe('the sender', () => {
  it('tries again on a timer', async () => {
    jest.useFakeTimers();
    const send = jest.fn(accept).mockImplementationOnce(noAnswer);
    const outbox = anOutbox({send});
    await outbox.add([newWatering()]);
    expect(await leftIn(outbox)).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(retryAfterMs);
    expect(await leftIn(outbox)).toEqual([]);
  });

  it('sends each entry once, however often it is woken', async () => {
    await leaveUnsent([newWatering({litres: 1}), newWatering({litres: 2})]);
    const send = jest.fn(accept);
    const outbox = anOutbox({send});
    times(3, outbox.sendNow);
    await leftIn(outbox);
    expect(litresSentBy(send)).toEqual([1, 2]);
  });

  it('stays paused during a new try, until an entry gets through', async () => {
    const send = jest.fn(noAnswer);
    const outbox = anOutbox({send});
    await outbox.add([newWatering(), newWatering()]);
    await leftIn(outbox);
    const reasons = [];
    send.mockImplementation((...request) => {
      reasons.push(outbox.sender.getSnapshot().pauseReason);
      return accept(...request);
    });
    await outbox.sendNow();
    expect(reasons).toEqual([new NoAnswer().message, null]);
  });

  it('sends nothing more once it is closed', async () => {
    const send = jest.fn((...request) => {
      outbox.close();
      return accept(...request);
    });
    const outbox = anOutbox({send});
    await outbox.add(times(30, () => newWatering()));
    expect(await leftIn(outbox)).toHaveLength(29);
  });

  it('leaves another owner’s entries alone', async () => {
    await leaveUnsent([newWatering()]);
    expect(await litresSentAfterRestart({owner: 'other'})).toEqual([]);
  });

  it.each([
    ['accepted', accept],
    ['refused', refuse],
  ])(
    'hands the screens ten times the rows for ten times as many %s entries',
    async (_fate, send) => {
      const rowsListedFor = async count => {
        const outbox = anOutbox({send, owner: count});
        let rows = 0;
        outbox.entries.subscribe(() => {
          rows += outbox.entries.getSnapshot().length;
        });
        await outbox.add(times(count, () => newWatering()));
        await leftIn(outbox);
        return rows;
      };
      expect(await rowsListedFor(1000)).toBe(10 * (await rowsListedFor(100)));
    },
  );
});

describe('the order of entries', () => {
  it('holds when the clock is set back', async () => {
    await leaveUnsent([newWatering({litres: 1})]);
    jest.useFakeTimers({now: Date.now() - 3_600_000});
    await leaveUnsent([newWatering({litres: 2})]);
    expect(await litresSentAfterRestart()).toEqual([1, 2]);
  });

  it('holds when a save begins before the last one is stored', async () => {
    const outbox = anOutbox({send: noAnswer});
    await Promise.all([
      outbox.add([1, 2, 3].map(litres => newWatering({litres}))),
      outbox.add([newWatering({litres: 4})]),
    ]);
    expect(await litresSentAfterRestart()).toEqual([1, 2, 3, 4]);
  });
});

describe('when storage fails', () => {
  it('refuses a new entry, and lists nothing', async () => {
    const outbox = anOutbox({send: noAnswer});
    failStorage('setMany');
    await expect(outbox.add([newWatering()])).rejects.toThrow(/not be stored/);
    expect(await leftIn(outbox)).toEqual([]);
  });

  it('says why a sent entry cannot be removed', async () => {
    await leaveUnsent([newWatering()]);
    failStorage('removeMany');
    const outbox = anOutbox();
    await leftIn(outbox);
    expect(outbox.sender.getSnapshot().pauseReason).toMatch(/Free some space/);
  });

  it('sends the entries once they can be read again', async () => {
    await leaveUnsent([newWatering({litres: 1})]);
    const reading = failStorage('getAllKeys');
    const send = jest.fn(accept);
    const outbox = anOutbox({send});
    await leftIn(outbox);
    reading.mockRestore();
    await outbox.sendNow();
    expect(litresSentBy(send)).toEqual([1]);
  });
});

describe('a damaged entry', () => {
  const key = 'outbox/1/owner/damaged';

  beforeEach(() => AsyncStorage.setItem(key, '{"windrowId":'));

  it('holds up no other', async () => {
    await leaveUnsent([newWatering({litres: 1})]);
    expect(await litresSentAfterRestart()).toEqual([1]);
  });

  it('is reported, and left in storage', async () => {
    const outbox = anOutbox();
    await leftIn(outbox);
    expect(outbox.condition.getSnapshot()).toBe('damaged');
    expect(await AsyncStorage.getAllKeys()).toEqual([key]);
  });

  it('takes no other with it when it is discarded', async () => {
    const outbox = anOutbox({send: noAnswer});
    await outbox.add([newWatering({litres: 1})]);
    await outbox.discardDamaged();
    expect(await litresSentAfterRestart()).toEqual([1]);
  });
});
