import {dayLabel} from '../../../../domain/days';
import type {Delivery} from '../../../../domain/deliveries';
import {quantityLabel} from '../../../../domain/quantities';

export const deliveryFacts = (
  delivery: Pick<Delivery, 'customerName' | 'qtyT' | 'batchCode' | 'at'>,
): [label: string, value: string][] => [
  ['Customer', delivery.customerName],
  ['Quantity', quantityLabel(delivery.qtyT, 't')],
  ['Batch', delivery.batchCode],
  ['Date', dayLabel(delivery.at)],
];
