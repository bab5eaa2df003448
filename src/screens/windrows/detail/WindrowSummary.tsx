import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {dayLabel} from '../../../../domain/days';
import {quantityLabel} from '../../../../domain/quantities';
import type {Windrow} from '../../../../domain/windrows';
import {OnlineButton} from '../../../components/ActionButton';
import {ItemRow} from '../../../components/list/Item';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {StageTag} from '../../../components/StageTag';
import {Body, Caption} from '../../../components/Type';
import {useToday} from '../../../hooks/useToday';
import {ageLabel} from '../windrowFacts';

const KeyFigure = ({label, value}: {label: string; value: string}) => (
  <View accessible style={styles.growing}>
    <Caption>{label}</Caption>
    <Body bold>{value}</Body>
  </View>
);

const StageActions = ({windrowId}: {windrowId: string}) => {
  const navigation = useNavigation();
  return (
    <Row style={styles.wrapping}>
      <View style={styles.growing}>
        <OnlineButton
          type="outline"
          title="Set stage"
          onPress={() => navigation.navigate('SetStage', {windrowId})}
        />
      </View>
      <View style={styles.growing}>
        <OnlineButton
          type="outline"
          title="Close to compost"
          onPress={() => navigation.navigate('CloseWindrow', {windrowId})}
        />
      </View>
    </Row>
  );
};

export const WindrowSummary = ({windrow}: {windrow: Windrow}) => {
  const navigation = useNavigation();
  const today = useToday();
  const {batchId, closedAt} = windrow;
  return (
    <Section
      title={windrow.placeName}
      aside={<StageTag stage={windrow.stage} />}>
      <Row style={styles.wrapping}>
        <KeyFigure
          label="Volume"
          value={quantityLabel(windrow.volumeM3, 'm3')}
        />
        <KeyFigure label="Built" value={dayLabel(windrow.builtAt)} />
        <KeyFigure label="Age" value={ageLabel(windrow, today)} />
      </Row>
      {batchId && closedAt ? (
        <ItemRow
          icon="compost"
          title={`Batch ${windrow.batchCode}`}
          detail={`Closed on ${dayLabel(closedAt)}`}
          onPress={() =>
            navigation.navigate('BatchDetail', {batchId}, {pop: true})
          }
        />
      ) : (
        <StageActions windrowId={windrow.id} />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  wrapping: {flexWrap: 'wrap'},
  growing: {flexGrow: 1},
});
