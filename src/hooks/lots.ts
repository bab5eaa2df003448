import {useQuery} from '@tanstack/react-query';
import {useBackend} from '../context/ConnectionContext';

/** The lots in stock, oldest first. */
export const useLots = () =>
  useQuery({queryKey: ['lots'], queryFn: useBackend().lots.list});
