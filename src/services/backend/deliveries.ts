import type {
  Delivery,
  IssuedDelivery,
  NewDelivery,
} from '../../../domain/deliveries';
import type {Page} from '../../../domain/replies';
import type {Client} from './client';

export const deliveryCalls = (client: Client) => ({
  page: (batchId: string, cursor: string | null) =>
    client.get<Page<Delivery>>(`/batches/${batchId}/deliveries`, {cursor}),
  get: (id: string) => client.get<Delivery>(`/deliveries/${id}`),
  issue: (delivery: NewDelivery) =>
    client.post<IssuedDelivery>('/deliveries', delivery),
});
