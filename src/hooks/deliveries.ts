import {useQuery} from '@tanstack/react-query';
import {useBackend} from '../context/ConnectionContext';
import {useChange} from './useChange';
import {usePages} from './usePages';

export const useDelivery = (id: string) => {
  const backend = useBackend();
  return useQuery({
    queryKey: ['deliveries', id],
    queryFn: () => backend.deliveries.get(id),
  });
};

/** Newest first, voided ones included. */
export const useBatchDeliveries = (batchId: string) => {
  const backend = useBackend();
  return usePages(['deliveries', 'ofBatch', batchId], cursor =>
    backend.deliveries.page(batchId, cursor),
  );
};

export const useIssueDelivery = () =>
  useChange(useBackend().deliveries.issue, [
    'batches',
    'batch',
    'deliveries',
    'lot',
    'documentSearch',
  ]);
