import {type BatchStatus, batchStatusLabels} from '../../../domain/batches';
import type {GlyphName} from '../../components/Glyph';
import {Tag} from '../../components/Tag';
import type {Tone} from '../../theme/palettes';

const looks: Record<BatchStatus, {tone: Tone; icon: GlyphName}> = {
  draft: {tone: 'caution', icon: 'edit-note'},
  declared: {tone: 'success', icon: 'lock'},
  soldOut: {tone: 'neutral', icon: 'done-all'},
};

export const BatchStatusTag = ({status}: {status: BatchStatus}) => (
  <Tag {...looks[status]} text={batchStatusLabels[status]} />
);
