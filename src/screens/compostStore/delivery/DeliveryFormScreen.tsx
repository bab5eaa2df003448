import type {BatchSummary} from '../../../../domain/batches';
import {
  maxDaysAhead,
  type NewDelivery,
  repeatsDelivery,
} from '../../../../domain/deliveries';
import {quantityLabel} from '../../../../domain/quantities';
import {ActionButton} from '../../../components/ActionButton';
import {ContactField} from '../../../components/form/ContactField';
import {DayField} from '../../../components/form/DayField';
import {FormScreen} from '../../../components/form/FormScreen';
import {PickField} from '../../../components/form/PickField';
import {NumberField} from '../../../components/form/TextField';
import {type Fetched, Loaded} from '../../../components/States';
import type {Question} from '../../../context/ConfirmContext';
import {useBatchesInStore} from '../../../hooks/batches';
import {useContacts} from '../../../hooks/contacts';
import {useBatchDeliveries} from '../../../hooks/deliveries';
import type {Routes, ScreenProps} from '../../../types/routes';
import {NewSlip, type SlipToIssue} from '../../documents/issuing/NewSlip';
import {batchRow} from '../batchLabels';
import {deliveryFacts} from './deliveryFacts';
import {useDeliveryForm} from './useDeliveryForm';

type FormProps = {
  slip: SlipToIssue;
  declared: Fetched<BatchSummary[]>;
  filledIn: Routes['DeliveryForm'];
};

const DeliveryForm = ({slip, declared, filledIn}: FormProps) => {
  const customers = useContacts('customer').data;
  const {form, stock, batch, save} = useDeliveryForm(
    slip,
    declared.data ?? [],
    filledIn,
  );
  const delivered = useBatchDeliveries(batch?.id ?? '').data;
  const {control} = form;

  const ask = (delivery: NewDelivery): Question => {
    const customer = customers?.find(({id}) => id === delivery.customerId);
    const earlier = delivered?.find(each => repeatsDelivery(delivery, each));
    return {
      title: 'Issue this delivery?',
      facts: deliveryFacts({
        ...delivery,
        customerName: customer?.name ?? '',
        batchCode: batch?.code ?? '',
      }),
      caution:
        earlier &&
        `${earlier.slipNumber} already says the same. Issue this only if it is another load.`,
      message:
        'The slip and its data sheet get their numbers now. Only an admin can void them.',
      confirmLabel: 'Issue',
    };
  };

  const fillQuantity = (qtyT: number) =>
    form.setValue('qtyT', qtyT, {shouldDirty: true, shouldValidate: true});

  return (
    <FormScreen form={form} ask={ask} save={save} onSaved={slip.open}>
      <ContactField
        control={control}
        name="customerId"
        label="Customer"
        kind="customer"
      />
      <PickField
        control={control}
        name="batchId"
        label="Batch"
        icon="compost"
        hint={batch && batchRow(batch).detail}
        query={{...declared, data: stock}}
        rowOf={batchRow}
        empty={{
          icon: 'compost',
          title: 'No stock',
          hint: 'Only a declared batch can be delivered. Declare one in the compost store.',
        }}
      />
      <NumberField
        control={control}
        name="qtyT"
        label="Quantity"
        icon="scale"
        unit="t"
      />
      {batch && (
        <ActionButton
          type="clear"
          title={`All that is left: ${quantityLabel(batch.remainingT, 't')}`}
          onPress={() => fillQuantity(batch.remainingT)}
        />
      )}
      <DayField
        control={control}
        name="at"
        label="Date"
        daysAhead={maxDaysAhead}
      />
    </FormScreen>
  );
};

export const DeliveryFormScreen = ({route}: ScreenProps<'DeliveryForm'>) => {
  const declared = useBatchesInStore('declared');
  return (
    <NewSlip type="deliverySlip">
      {slip => (
        <Loaded query={declared}>
          {() => (
            <DeliveryForm
              slip={slip}
              declared={declared}
              filledIn={route.params}
            />
          )}
        </Loaded>
      )}
    </NewSlip>
  );
};
