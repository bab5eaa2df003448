import {useQuery, useQueryClient} from '@tanstack/react-query';
import type {Batch, BatchSummary, Declaration} from '../../domain/batches';
import {useBackend} from '../context/ConnectionContext';
import {useDevice} from '../context/DeviceContext';
import type {Topic} from '../services/cache/topics';
import type {ShelvedFile} from '../types/device';
import {useChange} from './useChange';
import {usePages} from './usePages';

/** The drafts, then the declared batches; or only those of one status. */
export const useBatchesInStore = (status?: 'draft' | 'declared') => {
  const {list} = useBackend().batches;
  return useQuery({
    queryKey: ['batches', 'inStore'],
    queryFn: async () =>
      (await Promise.all([list('draft'), list('declared')])).flat(),
    select: all => all.filter(batch => !status || batch.status === status),
  });
};

export const useSoldOutBatches = ({enabled}: {enabled: boolean}) => {
  const {page} = useBackend().batches;
  return usePages(['batches', 'soldOut'], cursor => page('soldOut', cursor), {
    enabled,
  });
};

export const useBatch = (id: string) => {
  const backend = useBackend();
  return useQuery({
    queryKey: ['batch', id],
    queryFn: () => backend.batches.get(id),
  });
};

/** A dated report: made anew each time it is opened, and not again while it is being read. */
export const useBatchRecord = ({id, code}: BatchSummary) => {
  const backend = useBackend();
  const {files} = useDevice();
  const name = `Batch-record-${code}.pdf`;
  return useQuery({
    queryKey: ['file', 'batchRecord', id],
    queryFn: async (): Promise<ShelvedFile> => ({
      name,
      path: await files.save(name, await backend.batches.record(id)),
      mimeType: 'application/pdf',
    }),
    staleTime: Infinity,
    gcTime: 0,
  });
};

/** The batch in the reply is cached at once, so that the next screen never shows it as it was. */
const useBatchChange = <Change>(
  call: (id: string, change: Change) => Promise<Batch>,
  otherTopics: Topic[] = [],
) => {
  const client = useQueryClient();
  return useChange(
    async (id: string, change: Change) => {
      const batch = await call(id, change);
      client.setQueryData(['batch', batch.id], batch);
      return batch;
    },
    ['batches', 'batch', ...otherTopics],
  );
};

export const useCloseWindrow = () =>
  useBatchChange(useBackend().windrows.close, [
    'overview',
    'windrow',
    'warnings',
    'lot',
  ]);

export const useSaveDraft = () =>
  useBatchChange(useBackend().batches.saveDraft);

/** The officer confirms the hygiene of the windrows shown, and of none that a colleague has added since. */
export const useDeclare = (shownWindrowIds: string[]) => {
  const {get, declare} = useBackend().batches;
  return useBatchChange(
    async (id, declaration: Declaration) => {
      const {windrows} = await get(id);
      const added = windrows.find(each => !shownWindrowIds.includes(each.id));
      if (added) {
        throw new Error(
          `${added.name} has just joined this batch. Check its hygiene, then declare again`,
        );
      }
      return declare(id, declaration);
    },
    ['windrow'],
  );
};
