import {useBackend} from '../context/ConnectionContext';
import {useChange} from './useChange';
import {usePages} from './usePages';

/** Those that nobody has acknowledged, newest first. */
export const useWarnings = (options?: {refetchInterval: number}) =>
  usePages(['warnings'], useBackend().warnings.page, options);

export const useAcknowledge = () =>
  useChange(useBackend().warnings.acknowledge, [
    'warnings',
    'overview',
    'windrow',
  ]);
