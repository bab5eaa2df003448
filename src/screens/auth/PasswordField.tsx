import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {TextField, type TextFieldProps} from '../../components/form/TextField';
import {IconButton} from '../../components/IconButton';

export const PasswordField = <Typed extends FieldValues, Clean>({
  input,
  ...field
}: TextFieldProps<Typed, Clean>) => {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      {...field}
      icon="lock"
      input={{
        secureTextEntry: !isShown,
        autoCapitalize: 'none',
        autoCorrect: false,
        ...input,
      }}
      trailing={
        <IconButton
          icon={isShown ? 'visibility-off' : 'visibility'}
          label={isShown ? 'Hide password' : 'Show password'}
          colour="secondaryText"
          onPress={() => setShown(!isShown)}
        />
      }
    />
  );
};
