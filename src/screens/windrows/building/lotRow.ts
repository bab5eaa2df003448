import {dayLabel} from '../../../../domain/days';
import type {RawLot} from '../../../../domain/lots';

/** Enough to tell two loads from one supplier apart. */
export const lotRow = (lot: RawLot) => ({
  title: lot.description,
  detail: `${lot.supplierName}\n${dayLabel(lot.receivedAt)} · ${lot.slipNumber}`,
});
