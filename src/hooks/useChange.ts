import {useQueryClient} from '@tanstack/react-query';
import {outdate} from '../services/cache/queryClient';
import type {Topic} from '../services/cache/topics';

/**
 * Wraps a call that changes records, so that the topics it touches are fetched
 * again. That holds after a failure too: a lost reply may hide a save, and a
 * refusal often means that someone else got there first.
 */
export const useChange = <Inputs extends unknown[], Result>(
  call: (...inputs: Inputs) => Promise<Result>,
  topics: Topic[],
) => {
  const client = useQueryClient();
  return (...inputs: Inputs) =>
    call(...inputs).finally(() => outdate(client, topics));
};
