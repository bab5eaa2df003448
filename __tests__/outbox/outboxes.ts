import AsyncStorage from '@react-native-async-storage/async-storage';
import {anAdmin, aWindrow} from '../../server/__tests__/support/builders';
import {itemsAt} from '../../server/__tests__/support/caller';
import {waterRequest} from '../../server/__tests__/support/requests';
import {createBackend} from '../../src/services/backend/backend';
import {createOutbox} from '../../src/services/outbox/outbox';
import {startNetwork} from '../support/network';
import {server} from '../support/server';

// An outbox without the app around it.

const closers = [];

afterEach(async () => {
  closers.splice(0).forEach(close => close());
  jest.restoreAllMocks();
  jest.useRealTimers();
  await AsyncStorage.clear();
});

export const accept = async (windrowId, content) => ({...content, windrowId});

export const newWatering = (fields, windrowId = 'windrow') => ({
  windrowId,
  windrowLabel: 'Row 1',
  content: waterRequest(fields),
});

/** Just opened. Unless `send` is given, every entry is accepted. */
export const anOutbox = options => {
  const outbox = createOutbox({
    owner: 'owner',
    send: accept,
    onSent: () => {},
    onSendingEnded: () => {},
    ...options,
  });
  closers.push(outbox.close);
  outbox.open();
  return outbox;
};

/** Waits until the outbox has stopped sending, and gives what is left in it. */
export const leftIn = outbox =>
  new Promise(resolve => {
    const check = () => {
      if (!outbox.sender.getSnapshot().isBusy) {
        unsubscribe();
        resolve(outbox.entries.getSnapshot());
      }
    };
    const unsubscribe = outbox.sender.subscribe(check);
    check();
  });

/** A new windrow on the real server, and a network of its own that leads there. */
export const aWindrowOnServer = async knownAdmin => {
  const admin = knownAdmin ?? (await anAdmin(server));
  const {id} = await aWindrow(admin);
  const network = await startNetwork();
  closers.push(network.close);
  const backend = createBackend({serverUrl: network.url, token: admin.token});
  return {
    network,
    openOutbox: () => anOutbox({owner: id, send: backend.log.add}),
    watering: fields => newWatering(fields, id),
    log: () => itemsAt(admin, `/windrows/${id}/log`),
  };
};
