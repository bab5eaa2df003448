import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {dayLabel} from '../../../domain/days';
import type {RawLot} from '../../../domain/lots';
import {countLabel, quantityLabel} from '../../../domain/quantities';
import {HazardTag} from '../../components/HazardTag';
import {ItemCard} from '../../components/list/Item';
import {QueryList} from '../../components/list/QueryList';
import {Fill, Row} from '../../components/Row';
import {Detail, Heading} from '../../components/Type';
import {useLots} from '../../hooks/lots';
import {sizes} from '../../theme/sizes';
import {groupsOf, type StockGroup, totalsOf} from './stockGroups';

const GroupHeading = ({group}: {group: StockGroup}) => (
  <Row accessible role="heading" style={styles.heading}>
    <Fill>
      <Heading>{group.name}</Heading>
      <Detail>{countLabel(group.lots.length, 'lot')}</Detail>
    </Fill>
    <View style={styles.totals}>
      {totalsOf(group.lots).map(({qty, unit}) => (
        <Heading key={unit} colour="primaryText">
          {quantityLabel(qty, unit)}
        </Heading>
      ))}
    </View>
  </Row>
);

const LotCard = ({lot}: {lot: RawLot}) => {
  const navigation = useNavigation();
  return (
    <ItemCard
      title={lot.supplierName}
      detail={`${lot.description}\n${dayLabel(lot.receivedAt)}`}
      figure={quantityLabel(lot.remainingQty, lot.unit)}
      onPress={() => navigation.navigate('LotDetail', {lotId: lot.id})}>
      <HazardTag wasteKey={lot.wasteKey} />
    </ItemCard>
  );
};

const rowsOf = (lots: RawLot[]) =>
  groupsOf(lots).flatMap(group => [group, ...group.lots]);

export const RawStoreScreen = () => {
  const navigation = useNavigation();
  const stock = useLots();
  return (
    <QueryList
      query={{...stock, data: stock.data && rowsOf(stock.data)}}
      renderItem={row =>
        'lots' in row ? <GroupHeading group={row} /> : <LotCard lot={row} />
      }
      empty={{
        icon: 'forest',
        title: 'No stock',
        hint: 'Tap New intake when a load comes in.',
      }}
      add={{
        label: 'New intake',
        onPress: () => navigation.navigate('IntakeForm'),
      }}
    />
  );
};

const styles = StyleSheet.create({
  heading: {
    alignItems: 'flex-start',
    paddingTop: sizes.gap,
    paddingHorizontal: sizes.padding,
  },
  totals: {alignItems: 'flex-end'},
});
