import {resetSchema} from '../../../domain/people';
import {Banner} from '../../components/Banner';
import {EmailField} from '../../components/form/EmailField';
import {FormScreen} from '../../components/form/FormScreen';
import {requestResetCode, useServerAddressShape} from '../../hooks/auth';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import type {ScreenProps} from '../../types/routes';
import {returnMovesTo} from './returnMovesTo';
import {ServerAddressField} from './ServerAddressField';

export const PasswordResetScreen = ({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>) => {
  const form = useCheckedForm(
    resetSchema.extend(useServerAddressShape()),
    route.params,
  );
  const {control} = form;
  return (
    <FormScreen
      form={form}
      above={
        <Banner
          icon="lock-reset"
          text="You get a code by e-mail, and choose a new password with it."
        />
      }
      save={requestResetCode}
      saveLabel="Send code"
      onSaved={({serverUrl, email}) =>
        navigation.replace('EnterCode', {serverUrl, resetFor: email})
      }
      worksOffline>
      <ServerAddressField
        control={control}
        name="serverUrl"
        input={returnMovesTo(form, 'email')}
      />
      <EmailField
        control={control}
        name="email"
        input={{autoComplete: 'email'}}
        submitsOnReturn
      />
    </FormScreen>
  );
};
