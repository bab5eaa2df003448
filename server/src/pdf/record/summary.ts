import {type Batch, batchStatusLabels} from '../../../../domain/batches';
import {
  profileLabel,
  progressLabel,
  verdictLabel,
} from '../../../../domain/hygieneLabels';
import {
  countLabel,
  exactDifference,
  quantityLabel,
} from '../../../../domain/quantities';
import {timeLabel} from '../../siteTime';
import type {FlowItem} from '../layout/part';
import {text} from '../layout/text';
import {styles} from '../layout/theme';
import {factRow, keyFigure} from '../parts/facts';
import {gradeFacts} from '../parts/product';
import {section} from '../parts/section';
import {table} from '../parts/table';
import type {BatchRecord} from '../snapshots';
import {countedAsOf} from './countedAsOf';

export const overview = (record: BatchRecord): FlowItem[] => {
  const {site, batch, lots} = record;
  const sources = [
    countLabel(batch.windrows.length, 'windrow'),
    countLabel(lots.length, 'intake'),
  ];
  return [
    {
      part: factRow(
        ['Status', batchStatusLabels[batch.status]],
        ['Sources', sources.join(', ')],
        ['Report made on', timeLabel(site.timeZone, record.madeAt)],
        ['Report made by', record.madeByName],
      ),
    },
    keyFigure(
      ['Compost produced', quantityLabel(batch.qtyT, 't')],
      [
        [
          'Delivered',
          quantityLabel(exactDifference(batch.qtyT, batch.remainingT), 't'),
        ],
        ['In store', quantityLabel(batch.remainingT, 't')],
      ],
    ),
  ];
};

export const hygieneResults = (record: BatchRecord): FlowItem[] => [
  ...table({
    title: 'Hygiene',
    items: record.batch.windrows,
    columns: [
      {
        title: 'Windrow',
        value: ({name}) => name,
        width: 66,
        style: styles.strongCell,
      },
      {title: 'Profile', value: ({hygiene}) => profileLabel(hygiene.profile)},
      {
        title: 'Result',
        value: ({hygiene}) =>
          `${verdictLabel(hygiene.met)}\n${progressLabel(hygiene)}`,
        width: 240,
        emphasis: ({hygiene}) => (hygiene.met ? {} : styles.alertCell),
      },
    ],
  }),
  {part: countedAsOf(record), spaceAbove: 5, keepWithPrevious: true},
];

export const declaration = (batch: Batch, timeZone: string): FlowItem => {
  const {declaredAt, declaredByName} = batch;
  const statement =
    declaredAt && declaredByName
      ? factRow(
          ['Declared and hygiene confirmed by', declaredByName],
          ['Declared on', timeLabel(timeZone, declaredAt)],
        )
      : text('Not declared yet. These values may still change.', styles.alert);
  return section('Declaration', [statement, factRow(...gradeFacts(batch))]);
};
