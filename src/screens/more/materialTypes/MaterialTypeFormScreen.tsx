import {v4 as uuid} from 'uuid';
import {
  defaultDensityTPerM3,
  newMaterialTypeSchema,
} from '../../../../domain/materialTypes';
import {ArchiveAction} from '../../../components/form/ArchiveAction';
import {FormScreen} from '../../../components/form/FormScreen';
import {NumberField, TextField} from '../../../components/form/TextField';
import {WasteKeyField} from '../../../components/form/WasteKeyField';
import {
  useAddMaterialType,
  useChangeMaterialType,
} from '../../../hooks/materialTypes';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import type {ScreenProps} from '../../../types/routes';

export const MaterialTypeFormScreen = ({
  route,
}: ScreenProps<'MaterialTypeForm'>) => {
  const known = route.params?.materialType;
  const add = useAddMaterialType();
  const change = useChangeMaterialType();
  const form = useCheckedForm(
    newMaterialTypeSchema,
    known ?? {
      id: uuid(),
      name: '',
      wasteKey: '',
      densityTPerM3: defaultDensityTPerM3,
    },
  );
  const {control} = form;
  return (
    <FormScreen
      form={form}
      save={known ? ({id, ...details}) => change(id, details) : add}
      below={
        known && (
          <ArchiveAction
            record={known}
            change={change}
            shownOn="the intake form"
          />
        )
      }>
      <TextField control={control} name="name" label="Name" icon="category" />
      <WasteKeyField control={control} name="wasteKey" label="Waste key" />
      <NumberField
        control={control}
        name="densityTPerM3"
        label="Bulk density"
        icon="scale"
        unit="t/m³"
        hint="Converts between tonnes and cubic metres"
      />
    </FormScreen>
  );
};
