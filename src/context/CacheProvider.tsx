import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import {type PropsWithChildren, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {createQueryClient} from '../services/cache/queryClient';
import {restoreQueries, storeQueries} from '../services/cache/storedQueries';
import {useOnline} from './ConnectionContext';

/** Server data, starting from what the phone last knew. It is fetched again on return to the app and on reconnecting. */
export const CacheProvider = ({
  owner,
  children,
}: PropsWithChildren<{owner: string}>) => {
  const isOnline = useOnline();
  const [client] = useState(createQueryClient);
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    const finish = () => setRestored(true);
    restoreQueries(client, owner).then(finish, finish);
    return () => client.clear();
  }, [client, owner]);

  useEffect(
    () => (isRestored ? storeQueries(client, owner) : undefined),
    [client, owner, isRestored],
  );

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    isRestored && (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    )
  );
};
