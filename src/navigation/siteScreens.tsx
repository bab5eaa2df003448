import {PlaceFormScreen} from '../screens/setup/PlaceFormScreen';
import {PlacesScreen} from '../screens/setup/PlacesScreen';
import {Stack} from './stack';

export const siteScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Places"
      component={PlacesScreen}
      options={{title: 'Windrow places'}}
    />
    <Stack.Screen
      name="PlaceForm"
      component={PlaceFormScreen}
      options={({route}) => ({
        title: route.params ? 'Edit place' : 'New place',
      })}
    />
  </Stack.Group>
);
