import {dayLabel} from '../../../../domain/days';
import {documentTypeLabels} from '../../../../domain/documents';
import {quantityLabel} from '../../../../domain/quantities';
import type {FlowItem} from '../layout/part';
import {factRow, keyFigure} from '../parts/facts';
import {gradeFacts} from '../parts/product';
import {section} from '../parts/section';
import type {DeliverySlip} from '../snapshots';
import {particulars} from './particulars';
import {signatures} from './signatures';

export const deliverySlip = (slip: DeliverySlip): FlowItem[] => [
  particulars(slip, 'Customer', [
    ['Delivered on', dayLabel(slip.deliveredAt)],
    [documentTypeLabels.dataSheet, slip.sheetNumber],
  ]),
  keyFigure(
    ['Quantity delivered', quantityLabel(slip.qty, slip.unit)],
    [
      ['Product', 'Compost'],
      ['Batch', slip.batchCode],
    ],
  ),
  section('Declared quality', [factRow(...gradeFacts(slip))]),
  signatures('customer'),
];
