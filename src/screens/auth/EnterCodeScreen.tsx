import {
  joiningSchema,
  newPasswordSchema,
  passwordLength,
} from '../../../domain/people';
import {Banner} from '../../components/Banner';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useServerAddressShape, useSetPassword} from '../../hooks/auth';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import type {ScreenProps} from '../../types/routes';
import {showDone} from '../../utils/toasts';
import {PasswordField} from './PasswordField';
import {returnMovesTo} from './returnMovesTo';
import {ServerAddressField} from './ServerAddressField';

export const EnterCodeScreen = ({route}: ScreenProps<'EnterCode'>) => {
  const {serverUrl, resetFor} = route.params;
  const isReset = resetFor !== undefined;
  const schema = isReset ? newPasswordSchema : joiningSchema;
  const form = useCheckedForm(schema.extend(useServerAddressShape()), {
    serverUrl,
    code: '',
    name: '',
    password: '',
  });
  const {control} = form;
  return (
    <FormScreen
      form={form}
      above={
        isReset && (
          <Banner
            icon="mail"
            text={`If ${resetFor} has an account, a code is on its way.`}
          />
        )
      }
      save={useSetPassword()}
      saveLabel="Set password"
      onSaved={() => showDone('Your password is set')}
      worksOffline>
      <ServerAddressField
        control={control}
        name="serverUrl"
        input={returnMovesTo(form, 'code')}
      />
      <TextField
        control={control}
        name="code"
        label="Code"
        icon="key"
        hint="The 12 characters in the e-mail"
        input={{
          autoCapitalize: 'characters',
          autoCorrect: false,
          autoComplete: 'one-time-code',
          ...returnMovesTo(form, isReset ? 'password' : 'name'),
        }}
      />
      {!isReset && (
        <TextField
          control={control}
          name="name"
          label="Your name"
          icon="person"
          hint="It stands on your records and slips"
          input={{
            autoCapitalize: 'words',
            autoComplete: 'name',
            ...returnMovesTo(form, 'password'),
          }}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${passwordLength.min} characters`}
        input={{autoComplete: 'new-password'}}
        submitsOnReturn
      />
    </FormScreen>
  );
};
