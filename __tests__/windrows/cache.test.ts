import AsyncStorage from '@react-native-async-storage/async-storage';
import {QueryObserver} from '@tanstack/react-query';
import {daysAgo, turnRequest} from '../../server/__tests__/support/requests';
import {createQueryClient} from '../../src/services/cache/queryClient';
import {cacheRecentLog} from '../../src/services/cache/recentLogs';
import {
  restoreQueries,
  storeQueries,
} from '../../src/services/cache/storedQueries';

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  jest.useRealTimers();
  await AsyncStorage.clear();
});

/** The cache as the app has it after a cold start. */
const startCache = async (owner = 'anna') => {
  const client = createQueryClient();
  await restoreQueries(client, owner);
  storeQueries(client, owner);
  return client;
};

const afterRestart = async queryKey =>
  (await startCache()).getQueryData(queryKey);

describe('the stored cache', () => {
  it('opens however old it is', async () => {
    (await startCache()).setQueryData(['places'], ['Row 1']);
    jest.setSystemTime(new Date('2099-01-01'));
    expect(await afterRestart(['places'])).toEqual(['Row 1']);
  });

  it('keeps what no screen has shown for a day', async () => {
    const client = await startCache();
    client.setQueryData(['places'], ['Row 1']);
    jest.advanceTimersByTime(24 * 60 * 60_000);
    expect(client.getQueryData(['places'])).toEqual(['Row 1']);
  });

  it('outlasts a failed refetch', async () => {
    const client = await startCache();
    client.setQueryData(['places'], ['Row 1']);
    const queryFn = () => Promise.reject(new Error('No signal'));
    await expect(
      client.fetchQuery({queryKey: ['places'], queryFn}),
    ).rejects.toThrow();
    expect(await afterRestart(['places'])).toEqual(['Row 1']);
  });

  it('is not given to another user', async () => {
    (await startCache('ben')).setQueryData(['places'], ['Row 1']);
    expect(await afterRestart(['places'])).toBeUndefined();
  });

  it('leaves out a value that Android could not read back', async () => {
    (await startCache()).setQueryData(['places'], '€'.repeat(340_000));
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('drops the oldest of more than 250 in a topic', async () => {
    const client = await startCache();
    for (let id = 0; id <= 250; id++) {
      client.setQueryData(['windrow', id], {id});
      jest.advanceTimersByTime(1);
    }
    expect(await afterRestart(['windrow', 0])).toBeUndefined();
    expect(await AsyncStorage.getAllKeys()).toHaveLength(250);
  });
});

describe('a recent log', () => {
  const queryKey = ['log', 'w1'];
  const [newest, newer, older, oldest] = [1, 2, 3, 4].map(days =>
    turnRequest({at: daysAgo(days)}),
  );

  const cachePage = (client, items) =>
    cacheRecentLog(client, {windrowId: 'w1', items, next: items.at(-1).id});

  const aCacheHolding = items => {
    const client = createQueryClient();
    cachePage(client, items);
    return client;
  };

  const entriesIn = client => client.getQueryData(queryKey).pages[0].items;

  it('replaces the cached log, so that no gap opens behind it', () => {
    const client = aCacheHolding([oldest]);
    cachePage(client, [newest, newer]);
    expect(entriesIn(client)).toEqual([newest, newer]);
  });

  it('keeps an entry that was sent while it was on its way', () => {
    const client = aCacheHolding([newest, older]);
    cachePage(client, [newer, older]);
    expect(entriesIn(client)).toEqual([newest, newer, older]);
  });

  it('leaves a log that is on screen alone', () => {
    const client = aCacheHolding([newer, older, oldest]);
    new QueryObserver(client, {queryKey, staleTime: Infinity}).subscribe(
      () => {},
    );
    cachePage(client, [newest, newer]);
    expect(entriesIn(client)).toEqual([newer, older, oldest]);
  });
});
