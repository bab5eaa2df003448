import {StyleSheet, View} from 'react-native';
import {type Stage, stageLabels} from '../../domain/windrows';
import {usePalette} from '../theme/usePalette';
import {Row} from './Row';
import {Detail} from './Type';

/** The maturity colour, with its word. */
export const StageTag = ({stage}: {stage: Stage}) => (
  <Row style={styles.tag}>
    <View style={[styles.dot, {backgroundColor: usePalette()[stage]}]} />
    <Detail bold colour="text">
      {stageLabels[stage]}
    </Detail>
  </Row>
);

const styles = StyleSheet.create({
  tag: {gap: 6},
  dot: {width: 12, height: 12, borderRadius: 6},
});
