import type {Warning} from '../../../domain/overheating';
import type {Page} from '../../../domain/replies';
import type {Client} from './client';

export const warningCalls = (client: Client) => ({
  page: (cursor: string | null) =>
    client.get<Page<Warning>>('/warnings', {cursor}),
  acknowledge: (id: string) =>
    client.post<Warning>(`/warnings/${id}/acknowledge`),
});
