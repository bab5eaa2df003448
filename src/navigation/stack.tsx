import {type InitialState, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useThemeMode} from '@rneui/themed';
import type {PropsWithChildren, ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {ConfirmProvider} from '../components/ConfirmProvider';
import {navigationThemes} from '../theme/themes';
import {usePalette} from '../theme/usePalette';
import type {Routes} from '../types/routes';

export const Stack = createNativeStackNavigator<Routes>();

type Props = PropsWithChildren<{
  initialState?: InitialState;
  headerRight?: () => ReactNode;
}>;

/** A stack of screens under the solid primary bar. */
export const ScreenStack = ({initialState, headerRight, children}: Props) => {
  const {mode} = useThemeMode();
  const {primary, onFill} = usePalette();
  return (
    <ConfirmProvider>
      <StatusBar barStyle="light-content" />
      <NavigationContainer
        theme={navigationThemes[mode]}
        initialState={initialState}>
        <Stack.Navigator
          screenOptions={{
            headerStyle: {backgroundColor: primary},
            headerTintColor: onFill,
            headerTitleStyle: {fontWeight: 'bold'},
            headerBackButtonDisplayMode: 'minimal',
            // iOS's long-press menu would leave several screens without asking.
            headerBackButtonMenuEnabled: false,
            headerRight,
          }}>
          {children}
        </Stack.Navigator>
      </NavigationContainer>
    </ConfirmProvider>
  );
};
