import type {RecordedIntake} from '../../../../domain/lots';
import {useConfirm} from '../../../context/ConfirmContext';
import {useFetchLot} from '../../../hooks/lots';
import {Refused} from '../../../services/backend/failures';
import {alreadySavedQuestion} from './questions';

/**
 * Waits for a save and gives the id of its slip. If an earlier save got through
 * with other values, it shows those and offers that slip instead.
 */
export const useSlipOf = () => {
  const confirm = useConfirm();
  const fetchLot = useFetchLot();
  return async (lotId: string, saving: Promise<RecordedIntake>) => {
    try {
      return (await saving).document.id;
    } catch (error) {
      if (error instanceof Refused && error.code === 'alreadySaved') {
        const lot = await fetchLot(lotId);
        if (await confirm(alreadySavedQuestion(lot))) {
          return lot.slipDocId;
        }
      }
      throw error;
    }
  };
};
