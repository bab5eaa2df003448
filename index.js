// First, because uuid needs it and Hermes has no random source of its own.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {watchNoticeTaps} from './src/services/device/notifier';
import {phoneDevice} from './src/services/device/phoneDevice';

const Turnwell = () => <App device={phoneDevice} />;

void watchNoticeTaps();
AppRegistry.registerComponent(name, () => Turnwell);
