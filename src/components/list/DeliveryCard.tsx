import {dayLabel} from '../../../domain/days';
import type {Delivery} from '../../../domain/deliveries';
import {quantityLabel} from '../../../domain/quantities';
import {useStack} from '../../hooks/useStack';
import {Detail} from '../Type';
import {VoidTag} from '../VoidTag';
import {ItemCard} from './Item';

type Props = {delivery: Delivery; namesBatch?: boolean};

/** Leads to the delivery's slip. */
export const DeliveryCard = ({delivery, namesBatch}: Props) => {
  const {customerName, slipNumber, slipDocId, at, qtyT, voided} = delivery;
  const navigation = useStack();
  return (
    <ItemCard
      title={customerName}
      detail={`${slipNumber} · ${dayLabel(at)}`}
      figure={quantityLabel(qtyT, 't')}
      onPress={() =>
        navigation.push('DocumentPreview', {documentId: slipDocId})
      }>
      {namesBatch && <Detail>Batch {delivery.batchCode}</Detail>}
      {voided && <VoidTag />}
    </ItemCard>
  );
};
