import type {Turn} from '../../../../domain/log';
import {FormScreen} from '../../../components/form/FormScreen';
import {MomentField} from '../../../components/form/MomentField';
import {TextField} from '../../../components/form/TextField';
import {
  type CareFormProps,
  type TurnControl,
  type TypedTurn,
  useTurnForm,
} from './careForms';

export const TurnFields = ({control}: {control: TurnControl}) => (
  <>
    <MomentField control={control} name="at" label="Date" />
    <TextField
      control={control}
      name="machine"
      label="Machine"
      icon="agriculture"
      input={{placeholder: 'Optional', selectTextOnFocus: true}}
    />
    <TextField
      control={control}
      name="note"
      label="Note"
      icon="notes"
      input={{placeholder: 'Optional'}}
    />
  </>
);

export const TurnForm = ({
  windrow,
  values,
  ...screen
}: CareFormProps<TypedTurn, Turn>) => {
  const form = useTurnForm(windrow ? [windrow] : [], values);
  return (
    <FormScreen {...screen} form={form} worksOffline>
      <TurnFields control={form.control} />
    </FormScreen>
  );
};
