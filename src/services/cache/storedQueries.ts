import AsyncStorage from '@react-native-async-storage/async-storage';
import type {QueryClient} from '@tanstack/react-query';
import {keysUnder, readUnder, removeStored} from '../storage';
import {storedTopics, type TopicKey} from './topics';

type StoredQuery = {queryKey: TopicKey; data: unknown; storedAt: number};

const anyOwner = 'cache/';

/** Raise the number when a reply changes shape: the cache then fills anew. */
const prefixFor = (owner: string) => `${anyOwner}1/${owner}/`;

const maxQueriesPerTopic = 250;

// Android cannot read a large value back. At three bytes a character, this is under 1 MB.
const maxCharacters = 330_000;

/** Fills the cache with what was last known, however old, and drops the oldest of a crowded topic. */
export const restoreQueries = async (client: QueryClient, owner: string) => {
  const stored = await readUnder<StoredQuery>(prefixFor(owner));
  stored.sort((a, b) => b.value.storedAt - a.value.storedAt);
  const surplusKeys: string[] = [];
  for (const topic of storedTopics) {
    const ofTopic = stored.filter(({value}) => value.queryKey[0] === topic);
    for (const {value} of ofTopic.slice(0, maxQueriesPerTopic)) {
      // Dated long ago, so that each is fetched again as soon as it is shown.
      client.setQueryData(value.queryKey, value.data, {updatedAt: 1});
    }
    surplusKeys.push(...ofTopic.slice(maxQueriesPerTopic).map(({key}) => key));
  }
  await removeStored(surplusKeys);
};

/** Writes each query under a key of its own whenever its data changes, until stopped. */
export const storeQueries = (client: QueryClient, owner: string) => {
  const written = new WeakMap<object, unknown>();
  return client.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || event.action.type !== 'success') {
      return;
    }
    const {queryKey, queryHash, state} = event.query;
    if (
      !storedTopics.includes(queryKey[0]) ||
      written.get(event.query) === state.data
    ) {
      return;
    }
    written.set(event.query, state.data);
    const stored: StoredQuery = {
      queryKey,
      data: state.data,
      storedAt: Date.now(),
    };
    const text = JSON.stringify(stored);
    if (text.length <= maxCharacters) {
      // The server still has all of this, so a failed write loses nothing.
      AsyncStorage.setItem(prefixFor(owner) + queryHash, text).catch(() => {});
    }
  });
};

export const clearStoredQueries = async () =>
  removeStored(await keysUnder(anyOwner));
