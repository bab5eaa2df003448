import {type Question, useConfirm} from '../../../context/ConfirmContext';
import {Refused} from '../../../services/backend/failures';

type SavedSlip = {number: string; facts: Question['facts']};

/**
 * Catches a failed save. If an earlier one got through with other values, it
 * shows those, and counts as saved once the user asks for that slip.
 */
export const useAlreadySaved = (fetchSaved: () => Promise<SavedSlip>) => {
  const confirm = useConfirm();

  const offerSlip = ({number, facts}: SavedSlip) =>
    confirm({
      title: `Already saved as ${number}`,
      facts,
      message:
        'Your first save reached the server with these values. What you changed since is not on the slip; ask an admin to put it right.',
      confirmLabel: 'Open slip',
    });

  return async (error: unknown) => {
    const wasSaved = error instanceof Refused && error.code === 'alreadySaved';
    if (!wasSaved || !(await offerSlip(await fetchSaved()))) {
      throw error;
    }
  };
};
