import {MeasuringRoundScreen} from '../screens/windrows/reading/MeasuringRoundScreen';
import {TakeReadingScreen} from '../screens/windrows/reading/TakeReadingScreen';
import {Stack} from './stack';

export const readingScreens = (
  <Stack.Group>
    <Stack.Screen
      name="TakeReading"
      component={TakeReadingScreen}
      options={{title: 'Take reading'}}
    />
    <Stack.Screen
      name="MeasuringRound"
      component={MeasuringRoundScreen}
      options={{title: 'Measuring round'}}
    />
  </Stack.Group>
);
