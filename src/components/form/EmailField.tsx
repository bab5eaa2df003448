import type {FieldValues} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

export const EmailField = <Typed extends FieldValues, Clean>({
  input,
  ...field
}: Omit<TextFieldProps<Typed, Clean>, 'label'>) => (
  <TextField
    {...field}
    label="E-mail"
    icon="mail"
    input={{
      keyboardType: 'email-address',
      autoCapitalize: 'none',
      autoCorrect: false,
      ...input,
    }}
  />
);
