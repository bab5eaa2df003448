import {useFocusEffect} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useHoldProbe, useProbeLink} from '../context/ProbeContext';

export const useProbeState = () => {
  const {state} = useProbeLink();
  return useSyncExternalStore(state.subscribe, state.getSnapshot);
};

/** Renders its component again at every record, so call it low in the tree. */
export const useProbeSample = () => {
  const {sample} = useProbeLink();
  return useSyncExternalStore(sample.subscribe, sample.getSnapshot);
};

export const useSampleKind = () => {
  const {sample} = useProbeLink();
  return useSyncExternalStore(
    sample.subscribe,
    () => sample.getSnapshot().kind,
  );
};

/** Listens to the probe while the screen is in front. What it sent before does not count. */
export const useProbeWhileFocused = () => {
  useFocusEffect(useHoldProbe());
  useFocusEffect(useProbeLink().discardSample);
};
