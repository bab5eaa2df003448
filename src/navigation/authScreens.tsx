import {SignInScreen} from '../screens/auth/SignInScreen';
import {Stack} from './stack';

export const authScreens = (
  <Stack.Group>
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      options={{title: 'Sign in'}}
    />
  </Stack.Group>
);
