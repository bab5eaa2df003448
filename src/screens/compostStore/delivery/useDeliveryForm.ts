import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import type {BatchSummary} from '../../../../domain/batches';
import {
  deliverySchemaFor,
  type NewDelivery,
} from '../../../../domain/deliveries';
import {useFetchDelivery, useIssueDelivery} from '../../../hooks/deliveries';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import {Refused} from '../../../services/backend/failures';
import type {Routes} from '../../../types/routes';
import {today} from '../../../utils/phoneTime';
import type {SlipToIssue} from '../../documents/issuing/NewSlip';
import {useAlreadySaved} from '../../documents/issuing/useAlreadySaved';
import {deliveryFacts} from './deliveryFacts';

export const useDeliveryForm = (
  slip: SlipToIssue,
  declared: BatchSummary[],
  filledIn: Routes['DeliveryForm'],
) => {
  const issueDelivery = useIssueDelivery();
  const fetchDelivery = useFetchDelivery();
  const offerSavedSlip = useAlreadySaved(async () => {
    const saved = await fetchDelivery(slip.id);
    return {number: saved.slipNumber, facts: deliveryFacts(saved)};
  });

  // A delivery whose reply was lost may already have taken its quantity. Until
  // the server has decided, a repeat is checked against the stock before it.
  const [stockWhenSent, setStockWhenSent] = useState<BatchSummary[]>();
  const stock = stockWhenSent ?? declared;

  const onlyBatch = declared.length === 1 ? declared[0] : undefined;
  const form = useCheckedForm(deliverySchemaFor(stock), {
    id: slip.id,
    customerId: '',
    batchId: onlyBatch?.id ?? '',
    qtyT: '',
    at: today(),
    ...filledIn,
  });
  const batchId = useWatch({control: form.control, name: 'batchId'});

  const save = async (delivery: NewDelivery) => {
    await slip.hold();
    setStockWhenSent(stock);
    await issueDelivery(delivery).catch(error => {
      if (error instanceof Refused && error.isFinal) {
        setStockWhenSent(undefined);
      }
      return offerSavedSlip(error);
    });
  };

  return {form, stock, batch: stock.find(({id}) => id === batchId), save};
};
