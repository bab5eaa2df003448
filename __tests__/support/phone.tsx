import AsyncStorage from '@react-native-async-storage/async-storage';
import {useNetInfo} from '@react-native-community/netinfo';
import {
  act,
  cleanup,
  configure,
  render,
  screen,
} from '@testing-library/react-native';
import {useSyncExternalStore} from 'react';
import {AppState, View} from 'react-native';
import {App} from '../../App';
import {createStandInDevice} from '../../dev/standInDevice';
import {storeSession} from '../../src/services/storedSession';
import {createStore} from '../../src/utils/store';
import {startNetwork} from './network';

configure({asyncUtilTimeout: 20_000});

const views = {
  PdfView: props => <View testID="pdf" {...props} />,
  DatePicker: props => <View testID="date-picker" {...props} />,
};

const networks = [];

beforeEach(() => {
  // Replies from the real server arrive when they will, and not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  networks.splice(0).forEach(network => network.close());
  await AsyncStorage.clear();
});

const useNetInfoFrom = store =>
  useSyncExternalStore(store.subscribe, store.getSnapshot);

/** A phone with the app installed and not yet open; signed in as `caller`, if given. */
export const aPhone = async caller => {
  const network = await startNetwork();
  networks.push(network);
  const device = createStandInDevice(views);

  const netInfo = createStore({isConnected: true});
  useNetInfo.mockImplementation(useNetInfoFrom.bind(null, netInfo));

  const appState = createStore('active');
  AppState.addEventListener.mockImplementation((_event, listener) => ({
    remove: appState.subscribe(() => listener(appState.getSnapshot())),
  }));

  if (caller) {
    await storeSession(device, {
      serverUrl: network.url,
      token: caller.token,
      userId: caller.user.id,
    });
  }

  const open = () => render(<App device={device} />);

  return {
    device,
    network,
    open,
    /** A cold start: only what was stored is left. */
    restart: () => {
      screen.unmount();
      open();
    },
    goOffline: () => {
      network.drop();
      act(() => netInfo.set({isConnected: false}));
    },
    goOnline: () => {
      network.mend();
      act(() => netInfo.set({isConnected: true}));
    },
    leaveAndReturn: () => {
      act(() => appState.set('background'));
      act(() => appState.set('active'));
    },
    /** The bytes of the PDF on screen, once there is one. */
    shownPdf: async () =>
      device.files.contents.get((await screen.findByTestId('pdf')).props.path),
  };
};

export const openApp = async caller => {
  const phone = await aPhone(caller);
  phone.open();
  return phone;
};
