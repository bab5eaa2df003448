import {focusManager, useQueryClient} from '@tanstack/react-query';
import {
  type PropsWithChildren,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import {outdate} from '../services/cache/queryClient';
import {cacheSentEntries} from '../services/cache/sentEntries';
import {createOutbox, type Outbox} from '../services/outbox/outbox';
import {useBackend, useOnline} from './ConnectionContext';
import {requiredContext} from './requiredContext';

const [OutboxContext, useOutbox] = requiredContext<Outbox>('OutboxProvider');

export {useOutbox};

export const OutboxProvider = ({
  owner,
  children,
}: PropsWithChildren<{owner: string}>) => {
  const backend = useBackend();
  const client = useQueryClient();
  const isOnline = useOnline();
  const [outbox] = useState(() =>
    createOutbox({
      owner,
      send: backend.log.add,
      onSent: sent => cacheSentEntries(client, sent),
      onSendingEnded: () =>
        outdate(client, ['overview', 'windrow', 'log', 'warnings']),
    }),
  );

  useEffect(() => {
    void outbox.open();
    return outbox.close;
  }, [outbox]);

  useEffect(() => {
    if (isOnline) {
      void outbox.sendNow();
    }
  }, [outbox, isOnline]);

  useEffect(
    () => focusManager.subscribe(isInFront => isInFront && outbox.sendNow()),
    [outbox],
  );

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
};

/** Pending and failed entries, oldest first. */
export const useUnsentEntries = () => {
  const {entries} = useOutbox();
  return useSyncExternalStore(entries.subscribe, entries.getSnapshot);
};

export const useOutboxCondition = () => {
  const {condition} = useOutbox();
  return useSyncExternalStore(condition.subscribe, condition.getSnapshot);
};

export const useSenderState = () => {
  const {sender} = useOutbox();
  return useSyncExternalStore(sender.subscribe, sender.getSnapshot);
};
