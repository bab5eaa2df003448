import {dayLabel} from '../../../../domain/days';
import type {Delivery} from '../../../../domain/deliveries';
import {documentTypeLabels} from '../../../../domain/documents';
import type {RawLot} from '../../../../domain/lots';
import {quantityLabel} from '../../../../domain/quantities';
import {keyNumber} from '../../../../domain/wasteCatalogue';
import type {CompositionLine} from '../../../../domain/windrows';
import type {FlowItem} from '../layout/part';
import {styles} from '../layout/theme';
import {type Column, table} from '../parts/table';

const slipColumn = {width: 66, style: styles.strongCell};
const dayColumn = {width: 58};
const quantityColumn = {title: 'Quantity', width: 56, align: 'right'} as const;

const materialColumns: Column<RawLot | CompositionLine>[] = [
  {title: 'Supplier', value: ({supplierName}) => supplierName},
  {title: 'Waste key', value: ({wasteKey}) => keyNumber(wasteKey), width: 44},
  {title: 'Material', value: ({description}) => description},
];

export const intakeTable = (lots: RawLot[]): FlowItem[] =>
  table<RawLot>({
    title: 'Intakes',
    items: lots,
    columns: [
      {
        ...slipColumn,
        title: documentTypeLabels.intakeSlip,
        value: lot => lot.slipNumber,
      },
      {...dayColumn, title: 'Received', value: lot => dayLabel(lot.receivedAt)},
      ...materialColumns,
      {
        ...quantityColumn,
        value: lot => quantityLabel(lot.receivedQty, lot.unit),
      },
    ],
  });

/** Quantities are in each lot's own unit, so that they compare with its slip. */
export const compositionTable = (
  composition: CompositionLine[],
  lots: RawLot[],
): FlowItem[] => {
  const slipNumbers = new Map(lots.map(lot => [lot.id, lot.slipNumber]));
  return table<CompositionLine>({
    title: 'Composition',
    items: composition,
    columns: [
      {
        ...slipColumn,
        title: documentTypeLabels.intakeSlip,
        value: line => slipNumbers.get(line.rawLotId) ?? '',
      },
      ...materialColumns,
      {
        ...quantityColumn,
        value: line => quantityLabel(line.lotQty, line.lotUnit),
      },
    ],
  });
};

const struckIfVoided = ({voided}: Delivery) => ({strike: voided});

export const deliveryTable = (deliveries: Delivery[]): FlowItem[] =>
  table({
    title: 'Deliveries',
    items: deliveries,
    whenEmpty: 'Nothing has been delivered from this batch.',
    columns: [
      {
        ...slipColumn,
        title: documentTypeLabels.deliverySlip,
        value: ({slipNumber}) => slipNumber,
        emphasis: struckIfVoided,
      },
      {...dayColumn, title: 'Delivered', value: ({at}) => dayLabel(at)},
      {title: 'Customer', value: ({customerName}) => customerName},
      {
        title: '',
        value: ({voided}) => (voided ? 'VOID' : ''),
        width: 30,
        style: styles.alertCell,
      },
      {
        ...quantityColumn,
        value: ({qtyT}) => quantityLabel(qtyT, 't'),
        emphasis: struckIfVoided,
      },
    ],
  });
