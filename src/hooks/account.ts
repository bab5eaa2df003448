import {useQuery} from '@tanstack/react-query';
import {useBackend} from '../context/ConnectionContext';
import {useSession} from '../context/SessionContext';
import {useChange} from './useChange';

export const useAccountQuery = () =>
  useQuery({
    queryKey: ['account'],
    queryFn: useBackend().auth.account,
    refetchInterval: 5 * 60_000,
  });

export const useSetUpSite = () =>
  useChange(useBackend().site.setUp, ['account']);

export const useSignOut = () => {
  const backend = useBackend();
  const {endSession} = useSession();
  return () => {
    // Signing out must work without a signal. The phone forgets the token either way.
    backend.auth.signOut().catch(() => {});
    return endSession();
  };
};
