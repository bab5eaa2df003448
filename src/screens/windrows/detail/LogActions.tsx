import {useNavigation} from '@react-navigation/native';
import {ActionButton} from '../../../components/ActionButton';
import {BottomBar} from '../../../components/BottomBar';
import {Fill, Row} from '../../../components/Row';
import {ActionTile} from '../ActionTile';

/** The three ways to add to the log. All work without a signal. */
export const LogActions = ({windrowId}: {windrowId: string}) => {
  const navigation = useNavigation();
  return (
    <BottomBar>
      <Row>
        <ActionTile
          title="Add turn"
          icon="autorenew"
          onPress={() => navigation.navigate('AddTurn', {windrowId})}
        />
        <ActionTile
          title="Add water"
          icon="water-drop"
          onPress={() => navigation.navigate('AddWater', {windrowId})}
        />
        <Fill>
          <ActionButton
            large
            title="Take reading"
            icon="thermostat"
            onPress={() => navigation.navigate('TakeReading', {windrowId})}
          />
        </Fill>
      </Row>
    </BottomBar>
  );
};
