import {ItemCard} from '../../components/list/Item';
import {QueryList} from '../../components/list/QueryList';
import {usePlaces} from '../../hooks/places';
import type {ScreenProps} from '../../types/routes';

export const PlacesScreen = ({navigation}: ScreenProps<'Places'>) => (
  <QueryList
    query={usePlaces()}
    renderItem={place => (
      <ItemCard
        title={place.name}
        onPress={() => navigation.navigate('PlaceForm', {place})}
      />
    )}
    empty={{icon: 'grid-view', title: 'No windrow places yet – add one'}}
    add={{label: 'Add place', onPress: () => navigation.navigate('PlaceForm')}}
  />
);
