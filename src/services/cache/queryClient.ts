import {QueryClient} from '@tanstack/react-query';
import {storedTopics, type Topic} from './topics';

export const createQueryClient = (): QueryClient => {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        // Always tried, and once, so that a screen gets data or an error and never waits in silence.
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
      },
    },
  });
  for (const topic of storedTopics) {
    client.setQueryDefaults([topic], {gcTime: Infinity});
  }
  return client;
};

/** Fetches the topics' visible queries again; the others follow when they are next shown. */
export const outdate = (client: QueryClient, topics: Topic[]) => {
  for (const topic of topics) {
    void client.invalidateQueries({queryKey: [topic]});
  }
};
