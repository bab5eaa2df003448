import {OnlineButton} from '../../../components/ActionButton';
import {useDelivery} from '../../../hooks/deliveries';
import {useStack} from '../../../hooks/useStack';

/** Opens a new delivery, filled in from a voided one. */
export const DeliverAgainButton = ({deliveryId}: {deliveryId: string}) => {
  const navigation = useStack();
  const delivery = useDelivery(deliveryId).data;

  const openForm = () => {
    const {batchId, customerId, qtyT, at} = delivery ?? {};
    navigation.push('DeliveryForm', {batchId, customerId, qtyT, at});
  };

  return (
    <OnlineButton
      type="outline"
      title="New delivery"
      icon="add"
      disabled={!delivery}
      onPress={openForm}
    />
  );
};
