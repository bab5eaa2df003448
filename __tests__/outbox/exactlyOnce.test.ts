import fc from 'fast-check';
import {anAdmin} from '../../server/__tests__/support/builders';
import {idsOf, times} from '../../server/__tests__/support/caller';
import {minutesAgo} from '../../server/__tests__/support/requests';
import {server} from '../support/server';
import {aWindrowOnServer, leftIn} from './outboxes';

/** What can happen to one phone. Only `wait` lets the sender finish, so the rest fall in mid-request. */
const aWorkday = async admin => {
  const {network, openOutbox, watering, log} = await aWindrowOnServer(admin);
  // The server lists entries of the same instant in the order of their arrival.
  const at = minutesAgo(1);
  const savedIds = [];
  let outbox = openOutbox();

  const save = async count => {
    const entries = times(count, () => watering({at}));
    await outbox.add(entries);
    savedIds.push(...entries.map(entry => entry.content.id));
  };

  const events = {
    saveOne: () => save(1),
    saveMany: () => save(12),
    loseReply: () => network.loseReply('POST'),
    loseSignal: () => network.drop(),
    serverFails: () => network.answer('', 503, {code: 'down', message: 'Down'}),
    proxyFails: () => network.answer('', 502, '<html>Bad gateway</html>'),
    recover: () => {
      network.mend();
      outbox.sendNow();
    },
    wait: () => leftIn(outbox),
    restart: () => {
      outbox.close();
      outbox = openOutbox();
    },
  };

  const finish = async () => {
    network.mend();
    await leftIn(outbox);
    await outbox.sendNow();
    const arrivedIds = idsOf(await log()).reverse();
    return {savedIds, arrivedIds, left: await leftIn(outbox)};
  };

  return {events, finish};
};

const anyEvent = fc.oneof(
  fc.constantFrom('saveOne', 'saveMany'),
  fc.constant('loseReply'),
  fc.constantFrom('loseSignal', 'serverFails', 'proxyFails'),
  fc.constant('recover'),
  fc.constant('wait'),
  fc.constant('restart'),
);

it('delivers every entry once and in order, through lost replies, server errors and restarts', async () => {
  const admin = await anAdmin(server);
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyEvent, {maxLength: 25, size: 'max'}),
      async names => {
        const {events, finish} = await aWorkday(admin);
        for (const name of names) {
          await events[name]();
        }
        const {savedIds, arrivedIds, left} = await finish();
        expect(arrivedIds).toEqual(savedIds);
        expect(left).toEqual([]);
      },
    ),
    {seed: 20270107, numRuns: 50},
  );
}, 180_000);
