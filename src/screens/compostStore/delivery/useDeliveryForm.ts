import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import type {BatchSummary} from '../../../../domain/batches';
import {
  type NewDelivery,
  newDeliverySchema,
} from '../../../../domain/deliveries';
import {quantityLabel} from '../../../../domain/quantities';
import {useIssueDelivery} from '../../../hooks/deliveries';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import {Refused} from '../../../services/backend/failures';
import type {Routes} from '../../../types/routes';
import {today} from '../../../utils/phoneTime';

const schemaWithin = (stock: BatchSummary[]) =>
  newDeliverySchema.superRefine(({batchId, qtyT}, context) => {
    const refuse = (field: keyof NewDelivery, message: string) =>
      context.addIssue({code: 'custom', path: [field], message});
    const batch = stock.find(({id}) => id === batchId);
    if (!batch) {
      refuse('batchId', 'Pick a batch that has stock');
    } else if (qtyT > batch.remainingT) {
      const left = quantityLabel(batch.remainingT, 't');
      refuse('qtyT', `Only ${left} of this batch is left`);
    }
  });

export const useDeliveryForm = (
  declared: BatchSummary[],
  filledIn: Routes['DeliveryForm'],
) => {
  const issueDelivery = useIssueDelivery();

  // A delivery whose reply was lost may already have taken its quantity. Until
  // the server has decided, a repeat is checked against the stock before it.
  const [stockWhenSent, setStockWhenSent] = useState<BatchSummary[]>();
  const stock = stockWhenSent ?? declared;

  const onlyBatch = declared.length === 1 ? declared[0] : undefined;
  const form = useCheckedForm(schemaWithin(stock), {
    id: uuid(),
    customerId: '',
    batchId: onlyBatch?.id ?? '',
    qtyT: '',
    at: today(),
    ...filledIn,
  });
  const batchId = useWatch({control: form.control, name: 'batchId'});

  const save = (delivery: NewDelivery) => {
    setStockWhenSent(stock);
    return issueDelivery(delivery).catch(error => {
      if (error instanceof Refused && error.isFinal) {
        setStockWhenSent(undefined);
      }
      throw error;
    });
  };

  return {form, stock, batch: stock.find(({id}) => id === batchId), save};
};
