import type {
  Batch,
  BatchDraft,
  BatchStatus,
  BatchSummary,
  Declaration,
} from '../../../domain/batches';
import type {Page} from '../../../domain/replies';
import type {Client} from './client';

export const batchCalls = (client: Client) => ({
  list: (status: BatchStatus) =>
    client.getAll<BatchSummary>('/batches', {status}),
  page: (status: BatchStatus, cursor: string | null) =>
    client.get<Page<BatchSummary>>('/batches', {status, cursor}),
  get: (id: string) => client.get<Batch>(`/batches/${id}`),
  saveDraft: (id: string, draft: BatchDraft) =>
    client.put<Batch>(`/batches/${id}`, draft),
  declare: (id: string, declaration: Declaration) =>
    client.post<Batch>(`/batches/${id}/declare`, declaration),
  record: (id: string) =>
    client.download(`/batches/${id}/record`, 'application/pdf'),
});
