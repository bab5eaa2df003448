import {StyleSheet} from 'react-native';
import {dayLabel} from '../../../../domain/days';
import type {LotTrace} from '../../../../domain/lots';
import {quantityLabel} from '../../../../domain/quantities';
import {ItemCard} from '../../../components/list/Item';
import {QueryList} from '../../../components/list/QueryList';
import type {EmptyStateProps} from '../../../components/States';
import {Heading} from '../../../components/Type';
import {VoidTag} from '../../../components/VoidTag';
import {useLot} from '../../../hooks/lots';
import {sizes} from '../../../theme/sizes';
import type {ScreenProps} from '../../../types/routes';
import {LotSummary} from './LotSummary';
import {LotBatches, LotIntake, LotWindrows} from './TraceSections';

const endOfTrace = (lot?: LotTrace): EmptyStateProps =>
  lot?.uses.length
    ? {icon: 'local-shipping', title: 'Not delivered to anyone yet'}
    : {icon: 'landscape', title: 'Not in any windrow'};

/** The list's rows are the deliveries, of which a lot's batches can have hundreds. */
export const LotDetailScreen = ({
  route,
  navigation,
}: ScreenProps<'LotDetail'>) => {
  const query = useLot(route.params.lotId);
  const lot = query.data;
  return (
    <QueryList
      query={{...query, data: lot?.deliveries}}
      header={
        lot && (
          <>
            <LotSummary lot={lot} />
            <LotIntake lot={lot} />
            <LotWindrows lot={lot} />
            <LotBatches lot={lot} />
            {lot.deliveries.length > 0 && (
              <Heading role="heading" style={styles.heading}>
                Customers
              </Heading>
            )}
          </>
        )
      }
      renderItem={delivery => (
        <ItemCard
          title={delivery.customerName}
          detail={`${delivery.slipNumber} · ${dayLabel(delivery.at)}\nBatch ${delivery.batchCode}`}
          figure={quantityLabel(delivery.qtyT, 't')}
          onPress={() =>
            navigation.push('DocumentPreview', {documentId: delivery.slipDocId})
          }>
          {delivery.voided && <VoidTag />}
        </ItemCard>
      )}
      empty={endOfTrace(lot)}
    />
  );
};

const styles = StyleSheet.create({
  heading: {paddingTop: sizes.gap, paddingHorizontal: sizes.padding},
});
