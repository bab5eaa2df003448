import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {type Unit, units} from '../../../../domain/quantities';
import {ContactField} from '../../../components/form/ContactField';
import {DayField} from '../../../components/form/DayField';
import {SegmentsField} from '../../../components/form/SegmentsField';
import {NumberField, TextField} from '../../../components/form/TextField';
import {WasteKeyField} from '../../../components/form/WasteKeyField';
import {Columns} from '../../../components/Row';
import {useIntakeForm} from './intakeForm';
import {MaterialTypeField} from './MaterialTypeField';
import {NetWeight} from './NetWeight';

const measureLabels: Record<Unit, string> = {t: 'Weight', m3: 'Volume'};

const MaterialFields = () => {
  const {control} = useIntakeForm();
  return (
    <>
      <MaterialTypeField />
      <WasteKeyField control={control} name="wasteKey" label="Waste key" />
      <TextField
        control={control}
        name="description"
        label="Description"
        icon="notes"
        input={{multiline: true, submitBehavior: 'blurAndSubmit'}}
      />
      <NumberField
        control={control}
        name="densityTPerM3"
        label="Bulk density"
        icon="grain"
        unit="t/m³"
      />
    </>
  );
};

const QuantityFields = () => {
  const {control} = useIntakeForm();
  const unit = useWatch({control, name: 'unit'});
  return (
    <>
      <SegmentsField
        control={control}
        name="unit"
        label="Measured by"
        values={units}
        labels={measureLabels}
      />
      {unit === 't' ? (
        <>
          {/* Above its fields, where the keyboard cannot cover it. */}
          <NetWeight />
          <Columns>
            <NumberField
              control={control}
              name="grossT"
              rechecks="tareT"
              label="Gross"
              icon="scale"
              unit="t"
            />
            <NumberField
              control={control}
              name="tareT"
              rechecks="grossT"
              label="Tare"
              icon="scale"
              unit="t"
            />
          </Columns>
        </>
      ) : (
        <NumberField
          control={control}
          name="volumeM3"
          label="Volume"
          icon="view-in-ar"
          unit="m³"
        />
      )}
    </>
  );
};

/** What a new intake and a correction both ask for, in the order of work at the gate. */
export const IntakeFields = ({underPlate}: {underPlate?: ReactNode}) => {
  const {control} = useIntakeForm();
  return (
    <>
      <TextField
        control={control}
        name="plate"
        label="Vehicle plate"
        icon="local-shipping"
        input={{
          autoCapitalize: 'characters',
          autoCorrect: false,
          placeholder: 'Optional',
        }}
      />
      {underPlate}
      <ContactField
        control={control}
        name="supplierId"
        label="Supplier"
        kind="supplier"
      />
      <MaterialFields />
      <QuantityFields />
      <DayField control={control} name="receivedAt" label="Date" />
    </>
  );
};
