import {
  analysisValues,
  type BatchDraft,
  type DraftAnalysis,
  grainLabel,
} from '../../../../domain/batches';
import {decimalLabel} from '../../../../domain/quantities';
import type {FlowItem} from '../layout/part';
import {styles} from '../layout/theme';
import type {Fact} from './facts';
import {table} from './table';

const notEntered = 'Not entered';

export const gradeFacts = ({
  qualityClass,
  grainMm,
}: Pick<BatchDraft, 'qualityClass' | 'grainMm'>): [Fact, Fact] => [
  ['Quality class', qualityClass ?? notEntered],
  ['Grain size', grainMm === null ? notEntered : grainLabel(grainMm)],
];

const valueLabel = (value: number | null) =>
  value === null ? notEntered : decimalLabel(value);

export const analysisTable = (analysis: DraftAnalysis): FlowItem[] =>
  table({
    title: 'Analysis',
    items: analysisValues,
    columns: [
      {title: 'Property', value: ({name}) => name, width: 156},
      {
        title: 'Value',
        value: ({key}) => valueLabel(analysis[key]),
        width: 80,
        align: 'right',
        style: styles.strongCell,
      },
      {title: 'Unit and basis', value: ({unit}) => unit},
    ],
  });
