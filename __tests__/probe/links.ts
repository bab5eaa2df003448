import AsyncStorage from '@react-native-async-storage/async-storage';
import {AppState} from 'react-native';
import {createScriptedProbe, sampleProbe} from '../../dev/scriptedProbe';
import {createProbeLink} from '../../src/services/probe/probeLink';
import {rememberProbe} from '../../src/services/probe/rememberedProbe';

jest.useFakeTimers();

const appStateListeners = new Set();

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
  appStateListeners.clear();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
  await AsyncStorage.clear();
});

export const pass = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);

export const returnToApp = async () => {
  appStateListeners.forEach(listener => listener('active'));
  await pass();
};

export const statusOf = link => link.state.getSnapshot().status;

export const startedLink = async (access = 'ready') => {
  const probe = createScriptedProbe();
  probe.setAccess(access);
  jest.spyOn(probe, 'askAccess');
  jest.spyOn(probe, 'scan');
  jest.spyOn(probe, 'connect');
  const link = createProbeLink(probe);
  await link.start();
  await pass();
  return {link, probe};
};

export const connectedLink = async () => {
  await rememberProbe(sampleProbe);
  return startedLink();
};
