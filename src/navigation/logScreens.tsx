import {EditUnsentScreen} from '../screens/more/outbox/EditUnsentScreen';
import {OutboxScreen} from '../screens/more/outbox/OutboxScreen';
import {WarningsScreen} from '../screens/more/WarningsScreen';
import {AddTurnScreen} from '../screens/windrows/care/AddTurnScreen';
import {AddWaterScreen} from '../screens/windrows/care/AddWaterScreen';
import {Stack} from './stack';

export const logScreens = (
  <Stack.Group>
    <Stack.Screen
      name="AddTurn"
      component={AddTurnScreen}
      options={{title: 'Add turn'}}
    />
    <Stack.Screen
      name="AddWater"
      component={AddWaterScreen}
      options={{title: 'Add water'}}
    />
    <Stack.Screen name="Outbox" component={OutboxScreen} />
    <Stack.Screen
      name="EditUnsent"
      component={EditUnsentScreen}
      options={{title: 'Edit entry'}}
    />
    <Stack.Screen name="Warnings" component={WarningsScreen} />
  </Stack.Group>
);
