import type {LotTrace} from '../../../../domain/lots';
import {DeliveryCard} from '../../../components/list/DeliveryCard';
import {ListHeading} from '../../../components/list/ListHeading';
import {QueryList} from '../../../components/list/QueryList';
import type {EmptyStateProps} from '../../../components/States';
import {useLot} from '../../../hooks/lots';
import type {ScreenProps} from '../../../types/routes';
import {LotSummary} from './LotSummary';
import {LotBatches, LotIntake, LotWindrows} from './TraceSections';

const endOfTrace = (lot?: LotTrace): EmptyStateProps =>
  lot?.uses.length
    ? {icon: 'local-shipping', title: 'Not delivered to anyone yet'}
    : {icon: 'landscape', title: 'Not in any windrow'};

/** The list's rows are the deliveries, of which a lot's batches can have hundreds. */
export const LotDetailScreen = ({route}: ScreenProps<'LotDetail'>) => {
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
            {lot.deliveries.length > 0 && <ListHeading title="Customers" />}
          </>
        )
      }
      renderItem={delivery => <DeliveryCard delivery={delivery} namesBatch />}
      empty={endOfTrace(lot)}
    />
  );
};
