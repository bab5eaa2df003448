import {documentTypeLabels} from '../../../../domain/documents';
import {profileLabel, verdictLabel} from '../../../../domain/hygieneLabels';
import {quantityLabel} from '../../../../domain/quantities';
import {type WasteKey, wasteKeyLabel} from '../../../../domain/wasteCatalogue';
import {timeLabel} from '../../siteTime';
import type {FlowItem} from '../layout/part';
import {text} from '../layout/text';
import {styles} from '../layout/theme';
import {factRow, keyFigure} from '../parts/facts';
import {analysisTable, gradeFacts} from '../parts/product';
import {section} from '../parts/section';
import {table} from '../parts/table';
import type {DataSheet} from '../snapshots';
import {particulars} from './particulars';

const inputName = ({name, hazardous}: WasteKey) =>
  hazardous ? `${name} (hazardous waste)` : name;

const inputTable = (inputs: WasteKey[]) =>
  table({
    title: 'Input materials',
    items: inputs,
    columns: [
      {
        title: 'Waste key',
        value: wasteKeyLabel,
        width: 60,
        style: styles.strongCell,
      },
      {title: 'Material', value: inputName},
    ],
  });

const hygieneStatement = ({hygiene, timeZone}: DataSheet) =>
  section('Hygiene', [
    factRow(
      ['Confirmed by', hygiene.confirmedBy],
      ['Confirmed on', timeLabel(timeZone, hygiene.confirmedAt)],
    ),
    hygiene.profileMet &&
      text(`${verdictLabel(true)}: ${profileLabel(hygiene.profileMet)}`),
  ]);

export const dataSheet = (sheet: DataSheet): FlowItem[] => [
  particulars(sheet, 'Customer', [
    [documentTypeLabels.deliverySlip, sheet.slipNumber],
    ['Quantity delivered', quantityLabel(sheet.qty, sheet.unit)],
  ]),
  keyFigure(['Compost batch', sheet.batchCode], gradeFacts(sheet)),
  ...analysisTable(sheet.analysis),
  hygieneStatement(sheet),
  ...inputTable(sheet.inputs),
];
