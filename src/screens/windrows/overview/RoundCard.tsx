import {useNavigation} from '@react-navigation/native';
import type {Day} from '../../../../domain/fields';
import {ActionButton} from '../../../components/ActionButton';
import {Meter} from '../../../components/Meter';
import {Fill, Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import type {WindrowState} from '../../../utils/windrowState';
import {ActionTile} from '../ActionTile';
import {isMeasuredOn} from '../windrowFacts';

type Props = {windrows: WindrowState[]; today: Day};

/** How far today's measuring has come, and the work that covers several windrows. */
export const RoundCard = ({windrows, today}: Props) => {
  const navigation = useNavigation();
  const total = windrows.length;
  const measured = windrows.filter(windrow =>
    isMeasuredOn(windrow, today),
  ).length;
  const isDone = measured === total;
  return (
    <Section title={`${measured} of ${total} measured today`}>
      <Meter
        label="Today’s round"
        value={measured}
        max={total}
        colour={isDone ? 'successText' : 'primaryText'}
      />
      <Row>
        <ActionTile
          title="Add turn"
          icon="autorenew"
          onPress={() => navigation.navigate('AddTurn')}
        />
        <Fill>
          <ActionButton
            large
            type={isDone ? 'outline' : 'solid'}
            title={measured > 0 && !isDone ? 'Resume round' : 'Start round'}
            icon="thermostat"
            onPress={() => navigation.navigate('MeasuringRound')}
          />
        </Fill>
      </Row>
    </Section>
  );
};
