import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {batchStatusLabels, type BatchSummary} from '../../../domain/batches';
import {quantityLabel} from '../../../domain/quantities';
import {ItemCard} from '../../components/list/Item';
import {QueryList} from '../../components/list/QueryList';
import {Row} from '../../components/Row';
import {Segments} from '../../components/Segments';
import type {EmptyStateProps} from '../../components/States';
import {Caption} from '../../components/Type';
import {useMay} from '../../context/AccountContext';
import {useBatchesInStore, useSoldOutBatches} from '../../hooks/batches';
import {batchRow} from './batchLabels';
import {BatchStatusTag} from './BatchStatusTag';

const views = ['inStore', 'soldOut'] as const;

type StoreView = (typeof views)[number];

const viewLabels = {inStore: 'In store', soldOut: batchStatusLabels.soldOut};

const emptyStates: Record<StoreView, EmptyStateProps> = {
  inStore: {
    icon: 'compost',
    title: 'No stock',
    hint: 'Close a mature windrow to compost, and its batch appears here.',
  },
  soldOut: {
    icon: 'done-all',
    title: 'No batch is sold out',
    hint: 'A batch moves here when its last tonne is delivered.',
  },
};

const BatchCard = ({batch}: {batch: BatchSummary}) => {
  const {id: batchId, status, qtyT, remainingT} = batch;
  const navigation = useNavigation();
  return (
    <ItemCard
      {...batchRow(batch)}
      onPress={() => navigation.navigate('BatchDetail', {batchId})}>
      <Row wrap>
        <BatchStatusTag status={status} />
        {remainingT < qtyT && (
          <Caption>{quantityLabel(qtyT, 't')} made</Caption>
        )}
      </Row>
    </ItemCard>
  );
};

export const CompostStoreScreen = () => {
  const navigation = useNavigation();
  const [view, setView] = useState<StoreView>('inStore');
  const inStore = useBatchesInStore();
  const soldOut = useSoldOutBatches({enabled: view === 'soldOut'});
  const mayDeliver = useMay('issueDelivery');
  const newDelivery = {
    label: 'New delivery',
    onPress: () => navigation.navigate('DeliveryForm'),
  };

  return (
    <QueryList
      query={view === 'inStore' ? inStore : soldOut}
      header={
        <Segments
          label="Batches"
          values={views}
          labels={viewLabels}
          value={view}
          onChange={setView}
        />
      }
      renderItem={batch => <BatchCard batch={batch} />}
      empty={emptyStates[view]}
      add={mayDeliver ? newDelivery : undefined}
    />
  );
};
