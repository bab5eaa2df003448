import {useQuery} from '@tanstack/react-query';
import {useBackend} from '../context/ConnectionContext';

export const useDelivery = (id: string) => {
  const backend = useBackend();
  return useQuery({
    queryKey: ['deliveries', id],
    queryFn: () => backend.deliveries.get(id),
  });
};
