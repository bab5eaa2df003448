import {useWatch} from 'react-hook-form';
import type {MaterialType} from '../../../../domain/materialTypes';
import {keyName, keyNumber} from '../../../../domain/wasteCatalogue';
import {PickField} from '../../../components/form/PickField';
import {useMaterialTypes} from '../../../hooks/materialTypes';
import {useFillMaterial, useIntakeForm} from './intakeForm';

type Choice = {id: string; title: string; detail: string; type?: MaterialType};

const noType: Choice = {
  id: '',
  title: 'None',
  detail: 'The lot is listed under its waste key',
};

const choiceOf = (type: MaterialType): Choice => ({
  id: type.id,
  title: type.name,
  detail: `${keyNumber(type.wasteKey)} · ${keyName(type.wasteKey)}`,
  type,
});

export const MaterialTypeField = () => {
  const {control} = useIntakeForm();
  const fillMaterial = useFillMaterial();
  const types = useMaterialTypes();
  const pickedId = useWatch({control, name: 'materialTypeId'});
  const choices = types.data
    ?.filter(({id, archived}) => !archived || id === pickedId)
    .map(choiceOf)
    .concat(pickedId ? [noType] : []);
  return (
    <PickField
      control={control}
      name="materialTypeId"
      label="Material type"
      icon="forest"
      placeholder="Optional"
      query={{...types, data: choices}}
      rowOf={({title, detail}) => ({title, detail})}
      empty={{
        icon: 'forest',
        title: 'No material types yet',
        hint: 'An admin can add them under More. An intake needs only a waste key.',
      }}
      onPick={({type}) =>
        type && fillMaterial({...type, description: type.name})
      }
    />
  );
};
