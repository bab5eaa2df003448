import {ThemeProvider} from '@rneui/themed';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {CrashGuard} from './src/components/CrashGuard';
import {Toasts} from './src/components/Toasts';
import {DeviceContext} from './src/context/DeviceContext';
import {SessionProvider} from './src/context/SessionContext';
import {RootNavigator} from './src/navigation/RootNavigator';
import {navigationThemes, themes} from './src/theme/themes';
import type {Device} from './src/types/device';

export const App = ({device}: {device: Device}) => {
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const backgroundColor = navigationThemes[mode].colors.background;
  return (
    <GestureHandlerRootView style={[styles.app, {backgroundColor}]}>
      <SafeAreaProvider>
        <ThemeProvider theme={themes[mode]}>
          <CrashGuard>
            <DeviceContext value={device}>
              <SessionProvider>
                <RootNavigator />
              </SessionProvider>
            </DeviceContext>
          </CrashGuard>
          <Toasts />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({app: {flex: 1}});
