import {dayLabel} from '../../../domain/days';
import type {RawLot} from '../../../domain/lots';
import {quantityLabel} from '../../../domain/quantities';
import {keyNumber} from '../../../domain/wasteCatalogue';

type Facts = [label: string, value: string][];

const quantityFacts = ({grossT, tareT, receivedQty}: RawLot): Facts =>
  grossT === null || tareT === null
    ? [['Volume', quantityLabel(receivedQty, 'm3')]]
    : [
        ['Gross', quantityLabel(grossT, 't')],
        ['Tare', quantityLabel(tareT, 't')],
        ['Net weight', quantityLabel(receivedQty, 't')],
      ];

/** What was recorded of a lot at the gate. */
export const loadFacts = (lot: RawLot): Facts => [
  ['Supplier', lot.supplierName],
  ['Date', dayLabel(lot.receivedAt)],
  ['Vehicle plate', lot.plate ?? 'Not recorded'],
  ['Waste key', keyNumber(lot.wasteKey)],
  ...quantityFacts(lot),
  ['Bulk density', `${lot.densityTPerM3} t/m³`],
];
