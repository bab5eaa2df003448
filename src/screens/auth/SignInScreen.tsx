import {Image, StyleSheet, View} from 'react-native';
import {signInSchema} from '../../../domain/people';
import logo from '../../assets/logo.png';
import {Banner} from '../../components/Banner';
import {FormCard} from '../../components/form/FormCard';
import {TextField} from '../../components/form/TextField';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Detail, Figure} from '../../components/Type';
import {useDevice} from '../../context/DeviceContext';
import {useSession} from '../../context/SessionContext';
import {useSignIn} from '../../hooks/auth';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {sizes} from '../../theme/sizes';
import {serverAddressField} from '../../utils/serverAddress';

export const SignInScreen = () => {
  const {allowsPlainHttp} = useDevice();
  const {lastServerUrl, wasRevoked} = useSession();
  const form = useCheckedForm(
    signInSchema.extend({serverUrl: serverAddressField(allowsPlainHttp)}),
    {serverUrl: lastServerUrl, email: '', password: ''},
  );
  const {control} = form;
  return (
    <ScrollScreen>
      <View style={styles.brand}>
        <Image source={logo} style={styles.logo} />
        <Figure>Turnwell</Figure>
        <Detail centred>Composting records, from intake to delivery</Detail>
      </View>
      {wasRevoked && (
        <Banner text="You were signed out. Sign in again; unsent entries are kept for you." />
      )}
      <FormCard form={form} save={useSignIn()} saveLabel="Sign in" worksOffline>
        <TextField
          control={control}
          name="serverUrl"
          label="Server address"
          icon="dns"
          input={{
            keyboardType: 'url',
            autoCapitalize: 'none',
            autoCorrect: false,
          }}
        />
        <TextField
          control={control}
          name="email"
          label="E-mail"
          icon="mail"
          input={{
            keyboardType: 'email-address',
            autoCapitalize: 'none',
            autoComplete: 'email',
          }}
        />
        <TextField
          control={control}
          name="password"
          label="Password"
          icon="lock"
          input={{
            secureTextEntry: true,
            autoCapitalize: 'none',
            autoComplete: 'current-password',
          }}
        />
      </FormCard>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  brand: {alignItems: 'center', gap: 4, padding: sizes.padding},
  logo: {width: 72, height: 72},
});
