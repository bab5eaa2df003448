import {useQuery} from '@tanstack/react-query';
import {useBackend} from '../context/ConnectionContext';
import {useChange} from './useChange';
import {usePages} from './usePages';

export const useFetchDelivery = () => useBackend().deliveries.get;

export const useDelivery = (id: string) => {
  const fetchDelivery = useFetchDelivery();
  return useQuery({
    queryKey: ['deliveries', id],
    queryFn: () => fetchDelivery(id),
  });
};

/** Newest first, voided ones included. Nothing is fetched until there is a batch. */
export const useBatchDeliveries = (batchId: string) => {
  const backend = useBackend();
  return usePages(
    ['deliveries', 'ofBatch', batchId],
    cursor => backend.deliveries.page(batchId, cursor),
    {enabled: batchId !== ''},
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
