// The app on a real phone, with a scripted probe. See docs/phone-builds.md.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from '../App';
import {name} from '../app.json';
import {watchNoticeTaps} from '../src/services/device/notifier';
import {phoneDevice} from '../src/services/device/phoneDevice';
import {createScriptedProbe} from './scriptedProbe';

const probe = createScriptedProbe();
const device = {...phoneDevice, probe};
const Turnwell = () => <App device={device} />;

probe.startDrifting();
void watchNoticeTaps();
AppRegistry.registerComponent(name, () => Turnwell);
