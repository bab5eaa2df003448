import {useLayoutEffect} from 'react';
import type {Batch} from '../../../../domain/batches';
import {OnlineButton} from '../../../components/ActionButton';
import {BottomBar} from '../../../components/BottomBar';
import {DeliveryCard} from '../../../components/list/DeliveryCard';
import {ListHeading} from '../../../components/list/ListHeading';
import {QueryList} from '../../../components/list/QueryList';
import {Columns} from '../../../components/Row';
import {Loaded} from '../../../components/States';
import {useMay} from '../../../context/AccountContext';
import {useBatch} from '../../../hooks/batches';
import {useBatchDeliveries} from '../../../hooks/deliveries';
import {useStack} from '../../../hooks/useStack';
import type {ScreenProps} from '../../../types/routes';
import {BatchOverview} from './BatchOverview';

const BatchActions = ({batch: {id: batchId, status}}: {batch: Batch}) => {
  const navigation = useStack();
  const mayEdit = useMay('editBatch');
  const mayDeliver = useMay('issueDelivery');
  return (
    <BottomBar>
      <Columns>
        <OnlineButton
          type="outline"
          title="Batch record"
          icon="picture-as-pdf"
          onPress={() => navigation.navigate('BatchRecord', {batchId})}
        />
        {mayEdit && status === 'draft' && (
          <OnlineButton
            title="Declaration"
            icon="edit"
            onPress={() => navigation.navigate('Declaration', {batchId})}
          />
        )}
        {mayDeliver && status === 'declared' && (
          <OnlineButton
            title="New delivery"
            icon="add"
            onPress={() => navigation.navigate('DeliveryForm', {batchId})}
          />
        )}
      </Columns>
    </BottomBar>
  );
};

export const BatchDetailScreen = ({
  route,
  navigation,
}: ScreenProps<'BatchDetail'>) => {
  const batchQuery = useBatch(route.params.batchId);
  const deliveries = useBatchDeliveries(route.params.batchId);
  const refetch = () =>
    Promise.all([batchQuery.refetch(), deliveries.refetch()]);
  const code = batchQuery.data?.code ?? '';

  useLayoutEffect(
    () => navigation.setOptions({title: `Batch ${code}`}),
    [navigation, code],
  );

  return (
    <Loaded query={batchQuery}>
      {batch => (
        <>
          <QueryList
            query={{...deliveries, refetch}}
            header={
              <>
                <BatchOverview batch={batch} />
                <ListHeading title="Deliveries" />
              </>
            }
            renderItem={delivery => <DeliveryCard delivery={delivery} />}
            empty={{icon: 'local-shipping', title: 'No deliveries yet'}}
          />
          <BatchActions batch={batch} />
        </>
      )}
    </Loaded>
  );
};
