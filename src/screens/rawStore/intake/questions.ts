import {
  type Correction,
  type Intake,
  receivedQtyOf,
} from '../../../../domain/intakes';
import type {RawLot} from '../../../../domain/lots';
import {remainingAfter} from '../../../../domain/lotStock';
import {quantityLabel} from '../../../../domain/quantities';
import {findWasteKey, wasteKeyLabel} from '../../../../domain/wasteCatalogue';
import type {Question} from '../../../context/ConfirmContext';
import {keyName} from '../keyLabels';
import {loadFacts} from '../loadFacts';

const hazardCaution = ({wasteKey}: Intake): string | undefined => {
  const entry = findWasteKey(wasteKey);
  return entry?.hazardous
    ? `${wasteKeyLabel(entry)} is a key for hazardous waste.`
    : undefined;
};

export const hazardQuestion = (intake: Intake): Question | undefined => {
  const caution = hazardCaution(intake);
  if (!caution) {
    return undefined;
  }
  return {
    title: 'Accept hazardous waste?',
    facts: [['Waste', keyName(intake.wasteKey)]],
    caution,
    message: 'Check the key, and that the site is permitted to take it.',
    confirmLabel: 'Accept load',
  };
};

export const correctionQuestion = (
  lot: RawLot,
  correction: Correction,
): Question => {
  const change = (oldQty: number, newQty: number) => {
    const before = quantityLabel(oldQty, lot.unit);
    const after = quantityLabel(newQty, correction.unit);
    return before === after ? `stays ${before}` : `${before} → ${after}`;
  };
  return {
    title: `Replace ${lot.slipNumber}?`,
    facts: [
      ['Received', change(lot.receivedQty, receivedQtyOf(correction))],
      ['In stock', change(lot.remainingQty, remainingAfter(correction, lot))],
    ],
    caution: hazardCaution(correction),
    message:
      'The old slip stays in the archive, marked VOID, and the new one gets the next number. This cannot be undone.',
    confirmLabel: 'Replace slip',
    destructive: true,
  };
};

export const alreadySavedQuestion = (lot: RawLot): Question => ({
  title: `Already saved as ${lot.slipNumber}`,
  facts: [['Description', lot.description], ...loadFacts(lot)],
  message:
    'Your first save reached the server with these values. What you changed since is not on the slip; an admin can correct it.',
  confirmLabel: 'Open slip',
});
