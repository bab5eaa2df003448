import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Place} from '../../../../domain/places';
import {OnlineButton} from '../../../components/ActionButton';
import {Caption, Heading} from '../../../components/Type';
import {usePalette} from '../../../theme/usePalette';
import {cardFrame} from './cardFrame';

type Props = {place: Place; width: number};

export const EmptyPlaceCard = memo(({place, width}: Props) => {
  const navigation = useNavigation();
  const borderColor = usePalette().fieldLine;
  return (
    <View style={[cardFrame, styles.empty, {width, borderColor}]}>
      <View>
        <Heading>{place.name}</Heading>
        <Caption>Empty</Caption>
      </View>
      <OnlineButton
        type="outline"
        title="Build windrow"
        label={`Build windrow on ${place.name}`}
        onPress={() => navigation.navigate('BuildWindrow', {placeId: place.id})}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  empty: {justifyContent: 'space-between', borderStyle: 'dashed'},
});
