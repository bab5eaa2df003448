import type {Batch, Closing} from '../../../domain/batches';
import type {
  NewWindrow,
  OverviewItem,
  StageChange,
  Windrow,
} from '../../../domain/windrows';
import type {Client} from './client';

export const windrowCalls = (client: Client) => ({
  overview: () => client.getAll<OverviewItem>('/overview'),
  get: (id: string) => client.get<Windrow>(`/windrows/${id}`),
  build: (windrow: NewWindrow) => client.post<Windrow>('/windrows', windrow),
  undoBuild: (id: string) => client.post(`/windrows/${id}/undo`),
  setStage: (id: string, change: StageChange) =>
    client.post<Windrow>(`/windrows/${id}/stage`, change),
  close: (id: string, closing: Closing) =>
    client.post<Batch>(`/windrows/${id}/close`, closing),
});
