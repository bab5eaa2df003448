import type {BatchSummary} from '../../../../domain/batches';
import {dayLabel} from '../../../../domain/days';
import {maxDaysAhead, type NewDelivery} from '../../../../domain/deliveries';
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
import type {ScreenProps} from '../../../types/routes';
import {batchRow} from '../batchLabels';
import {useDeliveryForm} from './useDeliveryForm';

type Props = ScreenProps<'DeliveryForm'>;

const DeliveryForm = ({
  declared,
  route,
  navigation,
}: Props & {declared: Fetched<BatchSummary[]>}) => {
  const customers = useContacts('customer').data;
  const {form, stock, batch, save} = useDeliveryForm(
    declared.data ?? [],
    route.params,
  );
  const {control} = form;

  const ask = ({customerId, qtyT, at}: NewDelivery): Question => ({
    title: 'Issue this delivery?',
    facts: [
      ['Customer', customers?.find(({id}) => id === customerId)?.name ?? ''],
      ['Quantity', quantityLabel(qtyT, 't')],
      ['Batch', batch?.code ?? ''],
      ['Date', dayLabel(at)],
    ],
    message:
      'The slip and its data sheet get their numbers now. Only an admin can void them.',
    confirmLabel: 'Issue',
  });

  const fillQuantity = (qtyT: number) =>
    form.setValue('qtyT', qtyT, {shouldDirty: true, shouldValidate: true});

  return (
    <FormScreen
      form={form}
      ask={ask}
      save={save}
      onSaved={({delivery}) =>
        navigation.replace('DocumentPreview', {
          documentId: delivery.slipDocId,
          justIssued: true,
        })
      }>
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

export const DeliveryFormScreen = (props: Props) => {
  const declared = useBatchesInStore('declared');
  return (
    <Loaded query={declared}>
      {() => <DeliveryForm {...props} declared={declared} />}
    </Loaded>
  );
};
