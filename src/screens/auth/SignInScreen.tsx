import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {signInSchema} from '../../../domain/people';
import logo from '../../assets/logo.png';
import {ActionButton} from '../../components/ActionButton';
import {Banner} from '../../components/Banner';
import {EmailField} from '../../components/form/EmailField';
import {FormCard} from '../../components/form/FormCard';
import {Row} from '../../components/Row';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Detail, Figure} from '../../components/Type';
import {useSession} from '../../context/SessionContext';
import {useServerAddressShape, useSignIn} from '../../hooks/auth';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {NoAnswer} from '../../services/backend/failures';
import {sizes} from '../../theme/sizes';
import type {ScreenProps} from '../../types/routes';
import {PasswordField} from './PasswordField';
import {returnMovesTo} from './returnMovesTo';
import {ServerAddressField} from './ServerAddressField';

const Brand = () => (
  <View style={styles.brand}>
    <Image source={logo} style={styles.logo} />
    <Figure>Turnwell</Figure>
    <Detail centred>Composting records, from intake to delivery</Detail>
  </View>
);

export const SignInScreen = ({navigation}: ScreenProps<'SignIn'>) => {
  const {lastServerUrl, wasRevoked} = useSession();
  const signIn = useSignIn();
  const [wasUnanswered, setUnanswered] = useState(false);
  const form = useCheckedForm(signInSchema.extend(useServerAddressShape()), {
    serverUrl: lastServerUrl,
    email: '',
    password: '',
  });
  const {control} = form;

  const noteFailure = (error: unknown) => {
    setUnanswered(error instanceof NoAnswer);
    throw error;
  };

  const resetPassword = () => {
    const {serverUrl, email} = form.getValues();
    navigation.navigate('PasswordReset', {serverUrl, email});
  };

  const enterCode = () =>
    navigation.navigate('EnterCode', {serverUrl: form.getValues('serverUrl')});

  return (
    <ScrollScreen>
      <Brand />
      {wasRevoked && (
        <Banner text="You were signed out. Sign in again; unsent entries are kept for you." />
      )}
      <FormCard
        form={form}
        save={values => signIn(values).catch(noteFailure)}
        saveLabel={wasUnanswered ? 'Try again' : 'Sign in'}
        worksOffline>
        <ServerAddressField
          control={control}
          name="serverUrl"
          input={returnMovesTo(form, 'email')}
        />
        <EmailField
          control={control}
          name="email"
          input={{autoComplete: 'username', ...returnMovesTo(form, 'password')}}
        />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          input={{autoComplete: 'current-password'}}
          submitsOnReturn
        />
      </FormCard>
      <Row wrap style={styles.otherWays}>
        <ActionButton
          type="clear"
          title="Forgot password?"
          onPress={resetPassword}
        />
        <ActionButton type="clear" title="I have a code" onPress={enterCode} />
      </Row>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  brand: {alignItems: 'center', gap: 4, padding: sizes.padding},
  logo: {width: 72, height: 72},
  otherWays: {justifyContent: 'space-evenly'},
});
