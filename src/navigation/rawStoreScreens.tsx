import {CorrectIntakeScreen} from '../screens/rawStore/intake/CorrectIntakeScreen';
import {IntakeFormScreen} from '../screens/rawStore/intake/IntakeFormScreen';
import {LotDetailScreen} from '../screens/rawStore/lot/LotDetailScreen';
import {BuildWindrowScreen} from '../screens/windrows/building/BuildWindrowScreen';
import {Stack} from './stack';

export const rawStoreScreens = (
  <Stack.Group>
    <Stack.Screen
      name="IntakeForm"
      component={IntakeFormScreen}
      options={{title: 'New intake'}}
    />
    <Stack.Screen
      name="CorrectIntake"
      component={CorrectIntakeScreen}
      options={{title: 'Correct intake'}}
    />
    <Stack.Screen
      name="LotDetail"
      component={LotDetailScreen}
      options={{title: 'Lot'}}
    />
    <Stack.Screen
      name="BuildWindrow"
      component={BuildWindrowScreen}
      options={{title: 'Build windrow'}}
    />
  </Stack.Group>
);
