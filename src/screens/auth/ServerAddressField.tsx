import type {FieldValues} from 'react-hook-form';
import {TextField, type TextFieldProps} from '../../components/form/TextField';

export const ServerAddressField = <Typed extends FieldValues, Clean>({
  input,
  ...field
}: Omit<TextFieldProps<Typed, Clean>, 'label'>) => (
  <TextField
    {...field}
    label="Server address"
    icon="dns"
    input={{
      placeholder: 'turnwell.example.com',
      keyboardType: 'url',
      autoCapitalize: 'none',
      autoCorrect: false,
      ...input,
    }}
  />
);
