import {correctionSchema, type Intake, receivedQtyOf} from './intakes';
import type {RawLot} from './lots';
import {exactDifference, quantityLabel} from './quantities';
import {newWindrowSchema, takenFromLot} from './windrows';

type LotStock = Pick<RawLot, 'unit' | 'receivedQty' | 'remainingQty'>;

/** How much of a lot is in windrows, in the lot's unit. */
export const usedQtyOf = (lot: LotStock): number =>
  exactDifference(lot.receivedQty, lot.remainingQty);

export const remainingAfter = (correction: Intake, lot: LotStock): number =>
  exactDifference(receivedQtyOf(correction), usedQtyOf(lot));

/** A correction that leaves the windrows what they took from this lot. */
export const correctionSchemaFor = (lot: LotStock) =>
  correctionSchema.superRefine((correction, context) => {
    const used = usedQtyOf(lot);
    if (used > 0 && correction.unit !== lot.unit) {
      context.addIssue({
        code: 'custom',
        path: ['unit'],
        message:
          'Some of this lot is already in windrows, so its unit cannot change',
      });
    } else if (used > 0 && remainingAfter(correction, lot) < 0) {
      context.addIssue({
        code: 'custom',
        path: [correction.unit === 't' ? 'grossT' : 'volumeM3'],
        message: `${quantityLabel(used, lot.unit)} of this lot is already in windrows, so the quantity cannot be less`,
      });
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
          message: `Not enough stock: the lot has ${quantityLabel(lot.remainingQty, lot.unit)} left`,
        });
      }
    }
  });
