import type {
  DocumentDetail,
  DocumentFilter,
  IssuedDocument,
} from '../../../domain/documents';
import type {Page} from '../../../domain/replies';
import type {Client} from './client';

export const documentCalls = (client: Client) => ({
  page: (filter: DocumentFilter, cursor: string | null) =>
    client.get<Page<IssuedDocument>>('/documents', {...filter, cursor}),
  get: (id: string) => client.get<DocumentDetail>(`/documents/${id}`),
  file: (id: string) =>
    client.download(`/documents/${id}/file`, 'application/pdf'),
  void: (id: string, reason: string) =>
    client.post<DocumentDetail>(`/documents/${id}/void`, {reason}),
});
