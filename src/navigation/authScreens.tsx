import {EnterCodeScreen} from '../screens/auth/EnterCodeScreen';
import {PasswordResetScreen} from '../screens/auth/PasswordResetScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {Stack} from './stack';

export const authScreens = (
  <Stack.Group>
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      options={{title: 'Sign in'}}
    />
    <Stack.Screen
      name="PasswordReset"
      component={PasswordResetScreen}
      options={{title: 'Reset password'}}
    />
    <Stack.Screen
      name="EnterCode"
      component={EnterCodeScreen}
      options={{title: 'Enter code'}}
    />
  </Stack.Group>
);
