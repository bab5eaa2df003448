import {
  type Correction,
  type Intake,
  receivedQtyOf,
} from '../../../../domain/intakes';
import {type RawLot, repeatsLot} from '../../../../domain/lots';
import {remainingAfter} from '../../../../domain/lotStock';
import {quantityLabel} from '../../../../domain/quantities';
import {
  findWasteKey,
  keyName,
  wasteKeyLabel,
} from '../../../../domain/wasteCatalogue';
import type {Question} from '../../../context/ConfirmContext';

const hazardCaution = ({wasteKey}: Intake): string | undefined => {
  const entry = findWasteKey(wasteKey);
  return entry?.hazardous
    ? `${wasteKeyLabel(entry)} is a key for hazardous waste.`
    : undefined;
};

const hazardQuestion = (intake: Intake): Question | undefined => {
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

const repeatQuestion = (intake: Intake, earlier: RawLot): Question => ({
  title: 'Is this another load?',
  caution: hazardCaution(intake),
  message: `${earlier.slipNumber} already records ${quantityLabel(earlier.receivedQty, earlier.unit)} from ${earlier.supplierName} on the same day.`,
  confirmLabel: 'Yes, save it',
});

export const intakeQuestion = (
  intake: Intake,
  stock: RawLot[],
): Question | undefined => {
  const earlier = stock.filter(lot => repeatsLot(intake, lot)).at(-1);
  return earlier ? repeatQuestion(intake, earlier) : hazardQuestion(intake);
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
