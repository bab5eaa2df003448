import {useState} from 'react';
import {ActionButton, OnlineButton} from '../../components/ActionButton';
import {BottomBar} from '../../components/BottomBar';
import {QueryList} from '../../components/list/QueryList';
import {Columns} from '../../components/Row';
import {usePlaces} from '../../hooks/places';
import type {ScreenProps} from '../../types/routes';
import {MoveBar} from './MoveBar';
import {PlaceCard} from './PlaceCard';
import {useWindrowNames} from './useWindrowNames';

export const PlacesScreen = ({navigation}: ScreenProps<'Places'>) => {
  const places = usePlaces();
  const windrowNames = useWindrowNames();
  const [movingId, setMovingId] = useState<string | null>(null);
  const inUse = places.data?.filter(place => !place.archived) ?? [];
  const moving = inUse.find(place => place.id === movingId);
  return (
    <>
      <QueryList
        query={places}
        followedIndex={moving && inUse.indexOf(moving)}
        renderItem={place => (
          <PlaceCard
            place={place}
            windrowName={windrowNames.get(place.id)}
            isMoving={place === moving}
            onEdit={() => navigation.navigate('PlaceForm', {place})}
            onMove={
              place.archived || inUse.length === 1
                ? undefined
                : () => setMovingId(place.id)
            }
          />
        )}
        empty={{
          icon: 'grid-view',
          title: 'No windrow places yet – add one',
          hint: 'A place is where a windrow stands, such as Row 1. Add them in the order you walk the yard.',
        }}
      />
      {moving ? (
        <MoveBar
          place={moving}
          among={inUse}
          onClose={() => setMovingId(null)}
        />
      ) : (
        <BottomBar>
          <Columns>
            <ActionButton
              type="outline"
              title="Done"
              onPress={navigation.goBack}
            />
            <OnlineButton
              title="Add place"
              icon="add"
              onPress={() => navigation.navigate('PlaceForm')}
            />
          </Columns>
        </BottomBar>
      )}
    </>
  );
};
