import type {
  DecimalMark,
  LogContent,
  LogEntry,
  RecentLog,
} from '../../../domain/log';
import type {Page} from '../../../domain/replies';
import type {Client} from './client';

export const logCalls = (client: Client) => ({
  recent: () => client.getAll<RecentLog>('/overview/logs'),
  page: (windrowId: string, cursor: string | null) =>
    client.get<Page<LogEntry>>(`/windrows/${windrowId}/log`, {cursor}),
  add: (windrowId: string, content: LogContent) =>
    client.post<LogEntry>(
      `/windrows/${windrowId}/${content.kind === 'reading' ? 'readings' : 'care'}`,
      content,
    ),
  strike: ({windrowId, id}: LogEntry, reason: string) =>
    client.post<LogEntry>(`/windrows/${windrowId}/log/${id}/strike`, {reason}),
  csv: (windrowId: string, decimal: DecimalMark) =>
    client.download(`/windrows/${windrowId}/log.csv`, 'text/csv', {decimal}),
});
