import {correctionSchema, type Intake, receivedQtyOf} from './intakes';
import type {RawLot} from './lots';
import {exactDifference, quantityLabel, shortStockLabel} from './quantities';
import type {RefusalBody} from './replies';
import {newWindrowSchema, takenFromLot} from './windrows';

type LotStock = Pick<RawLot, 'unit' | 'receivedQty' | 'remainingQty'>;

/** How much of a lot is in windrows, in the lot's unit. */
export const usedQtyOf = (lot: LotStock): number =>
  exactDifference(lot.receivedQty, lot.remainingQty);

export const remainingAfter = (correction: Intake, lot: LotStock): number =>
  exactDifference(receivedQtyOf(correction), usedQtyOf(lot));

/** A correction must leave the windrows what they took from its lot. */
export const correctionConflict = (
  correction: Intake,
  lot: LotStock,
): Required<RefusalBody> | null => {
  const used = usedQtyOf(lot);
  if (used > 0 && correction.unit !== lot.unit) {
    return {
      code: 'unitInUse',
      field: 'unit',
      message:
        'Some of this lot is already in windrows, so its unit cannot change',
    };
  }
  if (used > 0 && remainingAfter(correction, lot) < 0) {
    return {
      code: 'lessThanUsed',
      field: correction.unit === 't' ? 'grossT' : 'volumeM3',
      message: `${quantityLabel(used, lot.unit)} of this lot is already in windrows, so the quantity cannot be less`,
    };
  }
  return null;
};

export const correctionSchemaFor = (lot: LotStock) =>
  correctionSchema.superRefine((correction, context) => {
    const conflict = correctionConflict(correction, lot);
    if (conflict) {
      const {field, message} = conflict;
      context.addIssue({code: 'custom', path: [field], message});
    }
  });

/** A new windrow, none of whose lines takes more than its lot holds. */
export const windrowSchemaFor = (lots: RawLot[]) =>
  newWindrowSchema.superRefine(({lines}, context) => {
    for (const [index, line] of lines.entries()) {
      const lot = lots.find(({id}) => id === line.rawLotId);
      if (lot && takenFromLot(line, lot) > lot.remainingQty) {
        context.addIssue({
          code: 'custom',
          path: ['lines', index, 'qty'],
          message: shortStockLabel(
            'the lot',
            quantityLabel(lot.remainingQty, lot.unit),
          ),
        });
      }
    }
  });
