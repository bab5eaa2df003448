import {useQuery, useQueryClient} from '@tanstack/react-query';
import type {Account} from '../../domain/people';
import type {NewSite, Site, SiteChange} from '../../domain/site';
import {useBackend} from '../context/ConnectionContext';
import {useSession} from '../context/SessionContext';
import {useChange} from './useChange';

export const useAccountQuery = () =>
  useQuery({
    queryKey: ['account'],
    queryFn: useBackend().auth.account,
    refetchInterval: 5 * 60_000,
  });

/** The app goes by a saved site at once, even if the signal goes before the next fetch. */
const useCacheSite = () => {
  const client = useQueryClient();
  return (site: Site) => {
    client.setQueryData<Account>(
      ['account'],
      known => known && {...known, site},
    );
  };
};

export const useSetUpSite = () => {
  const backend = useBackend();
  const cacheSite = useCacheSite();
  return useChange(
    (site: NewSite) => backend.site.setUp(site).then(cacheSite),
    ['account'],
  );
};

export const useChangeSite = () => {
  const backend = useBackend();
  const cacheSite = useCacheSite();
  return useChange(
    (change: SiteChange) => backend.site.change(change).then(cacheSite),
    ['account', 'overview', 'windrow', 'batch'],
  );
};

export const useSignOut = () => {
  const backend = useBackend();
  const {endSession} = useSession();
  return () => {
    // Signing out must work without a signal. The phone forgets the token either way.
    backend.auth.signOut().catch(() => {});
    return endSession();
  };
};
