import {ChartsScreen} from '../screens/windrows/charts/ChartsScreen';
import {WindrowDetailScreen} from '../screens/windrows/detail/WindrowDetailScreen';
import {SetStageScreen} from '../screens/windrows/SetStageScreen';
import {StrikeEntryScreen} from '../screens/windrows/StrikeEntryScreen';
import {Stack} from './stack';

export const windrowScreens = (
  <Stack.Group>
    <Stack.Screen
      name="WindrowDetail"
      component={WindrowDetailScreen}
      options={{title: 'Windrow'}}
    />
    <Stack.Screen
      name="Charts"
      component={ChartsScreen}
      options={{title: 'Charts'}}
    />
    <Stack.Screen
      name="SetStage"
      component={SetStageScreen}
      options={{title: 'Set stage'}}
    />
    <Stack.Screen
      name="StrikeEntry"
      component={StrikeEntryScreen}
      options={{title: 'Strike out entry'}}
    />
  </Stack.Group>
);
