import {BatchDetailScreen} from '../screens/compostStore/batch/BatchDetailScreen';
import {BatchRecordScreen} from '../screens/compostStore/batch/BatchRecordScreen';
import {CloseWindrowScreen} from '../screens/compostStore/CloseWindrowScreen';
import {DeclarationScreen} from '../screens/compostStore/declaration/DeclarationScreen';
import {DeliveryFormScreen} from '../screens/compostStore/delivery/DeliveryFormScreen';
import {Stack} from './stack';

export const compostScreens = (
  <Stack.Group>
    <Stack.Screen
      name="CloseWindrow"
      component={CloseWindrowScreen}
      options={{title: 'Close to compost'}}
    />
    <Stack.Screen
      name="BatchDetail"
      component={BatchDetailScreen}
      options={{title: 'Batch'}}
    />
    <Stack.Screen name="Declaration" component={DeclarationScreen} />
    <Stack.Screen
      name="BatchRecord"
      component={BatchRecordScreen}
      options={{title: 'Batch record'}}
    />
    <Stack.Screen
      name="DeliveryForm"
      component={DeliveryFormScreen}
      options={{title: 'New delivery'}}
    />
  </Stack.Group>
);
