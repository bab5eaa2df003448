import {useQuery} from '@tanstack/react-query';
import {type Correction, plateField} from '../../domain/intakes';
import type {RawLot} from '../../domain/lots';
import {useBackend} from '../context/ConnectionContext';
import type {Topic} from '../services/cache/topics';
import {useChange} from './useChange';
import {useSettled} from './useSettled';

const showsIntakes: Topic[] = [
  'lots',
  'intakeHints',
  'documents',
  'documentSearch',
];

/** The lots in stock, oldest first. */
export const useLots = () =>
  useQuery({queryKey: ['lots'], queryFn: useBackend().lots.list});

export const useFetchLot = () => useBackend().lots.get;

export const useLot = (id: string) => {
  const fetchLot = useFetchLot();
  return useQuery({queryKey: ['lot', id], queryFn: () => fetchLot(id)});
};

/** Fetched once and never from the cache, whose old values would undo an earlier correction. */
export const useLotToCorrect = (id: string) => {
  const fetchLot = useFetchLot();
  return useQuery({
    queryKey: ['lotToCorrect', id],
    queryFn: () => fetchLot(id),
    staleTime: Infinity,
    gcTime: 0,
  });
};

/** Most recent first. Empty until they are known. */
export const useRecentWasteKeys = (): string[] => {
  const backend = useBackend();
  const {data} = useQuery({
    queryKey: ['intakeHints'],
    queryFn: () => backend.lots.hints(),
  });
  return data?.recentWasteKeys ?? [];
};

/** What the vehicle with this plate brought last, once the typing pauses. */
export const useLastLoad = (typedPlate: string): RawLot | null => {
  const backend = useBackend();
  const plate = useSettled(typedPlate);
  const {data} = useQuery({
    queryKey: ['intakeHints', plate],
    queryFn: () => backend.lots.hints(plate),
    enabled: plateField.safeParse(plate).success,
  });
  return data && plate === typedPlate ? data.lastLoad : null;
};

export const useRecordIntake = () =>
  useChange(useBackend().lots.record, showsIntakes);

/** Corrects the lot as it was shown, so that a colleague's later correction is not undone unseen. */
export const useCorrectIntake = (shown: RawLot) => {
  const {get, correct} = useBackend().lots;
  return useChange(
    async (correction: Correction) => {
      const {slipDocId, slipNumber} = await get(shown.id);
      if (slipDocId !== shown.slipDocId && slipDocId !== correction.id) {
        throw new Error(
          `${slipNumber} has just replaced this slip. Go back and check it first`,
        );
      }
      return correct(shown.id, correction);
    },
    [...showsIntakes, 'lot', 'document', 'windrow'],
  );
};

export const useBuildWindrow = () =>
  useChange(useBackend().windrows.build, ['overview', 'lots', 'lot']);
