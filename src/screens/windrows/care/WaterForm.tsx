import type {Water} from '../../../../domain/log';
import {FormScreen} from '../../../components/form/FormScreen';
import {MomentField} from '../../../components/form/MomentField';
import {NumberField, TextField} from '../../../components/form/TextField';
import {type CareFormProps, type TypedWater, useWaterForm} from './careForms';

export const WaterForm = ({
  windrow,
  values,
  ...screen
}: CareFormProps<TypedWater, Water>) => {
  const form = useWaterForm(windrow ? [windrow] : [], values);
  const {control} = form;
  return (
    <FormScreen {...screen} form={form} worksOffline>
      <NumberField
        control={control}
        name="litres"
        label="Litres"
        icon="water-drop"
        unit="L"
        input={{keyboardType: 'number-pad'}}
      />
      <TextField
        control={control}
        name="source"
        label="Source"
        icon="waves"
        input={{placeholder: 'Such as the well', selectTextOnFocus: true}}
      />
      <MomentField control={control} name="at" label="Date" />
    </FormScreen>
  );
};
