import {AppState} from 'react-native';
import {keepConnected} from './keepConnected';
import type {
  Access,
  NearbyDevice,
  Obstacle,
  ProbeSource,
  Stop,
} from './probeSource';
import {forgetProbe, recallProbe, rememberProbe} from './rememberedProbe';
import {createSampler, type ProbeSample} from './sampler';
import {createStore, type Store} from '../../utils/store';

export type ProbeState =
  | {status: 'idle' | 'noProbe' | Obstacle}
  | {status: 'searching'; found: NearbyDevice[]}
  | {
      status: 'connecting' | 'connected' | 'lost' | 'notAProbe';
      device: NearbyDevice;
    };

export type ProbeLink = {
  /** `idle` until `start` has had its answer, and after `release`. */
  state: Store<ProbeState>;
  sample: Store<ProbeSample>;
  /** Connects to the remembered probe. Only the first call asks permission. */
  start: () => Promise<void>;
  /** Leaves the radio alone until the next `start`. */
  release: () => void;
  /** Asks for permission again, or opens the settings that hold the obstacle. */
  enable: () => Promise<void>;
  /** Lets go of the probe and lists devices, until `pick` or `cancelSearch`. */
  search: () => void;
  /** Goes back to the probe from before the search, if there was one. */
  cancelSearch: () => void;
  /** The device is remembered once it has connected as a probe. */
  pick: (device: NearbyDevice) => void;
  forget: () => Promise<void>;
  /**
   * For each change of position or windrow: the next sample will come from a
   * record whose first byte arrives after this call.
   */
  discardSample: () => void;
};

export const createProbeLink = (source: ProbeSource): ProbeLink => {
  const state = createStore<ProbeState>({status: 'idle'});
  const sampler = createSampler();
  let access: Access | null = null;
  let hasAsked = false;
  let isSearching = false;
  let picked: NearbyDevice | null = null;
  let remembered: NearbyDevice | null = null;
  let stopRadio: Stop | null = null;
  let stopWatching: Stop | null = null;

  const scan = (): Stop => {
    // In the order found, so that no row moves under a finger.
    const found = new Map<string, NearbyDevice>();
    state.set({status: 'searching', found: []});
    return source.scan({
      onFound: device => {
        if (!found.has(device.id)) {
          found.set(device.id, device);
          state.set({status: 'searching', found: [...found.values()]});
        }
      },
      onObstacle: setAccess,
    });
  };

  const markConnected = (device: NearbyDevice) => {
    if (device === picked) {
      remembered = device;
      picked = null;
      // If this fails, the probe works and is picked again after a restart.
      rememberProbe(device).catch(() => {});
    }
    if (state.getSnapshot().status !== 'connected') {
      state.set({status: 'connected', device});
    }
  };

  const connect = (device: NearbyDevice): Stop => {
    state.set({status: 'connecting', device});
    return keepConnected(source, device.id, {
      onConnected: () => sampler.open(() => markConnected(device)),
      onPacket: sampler.push,
      onEnd: reason => {
        if (reason === 'notAProbe') {
          picked = null;
        }
        sampler.close();
        state.set({status: reason, device});
      },
    });
  };

  /** Stops what the radio was doing, and starts what is now due. */
  const restartRadio = () => {
    stopRadio?.();
    stopRadio = null;
    sampler.close();
    const device = picked ?? remembered;
    if (access !== 'ready') {
      state.set({status: access ?? 'idle'});
    } else if (isSearching) {
      stopRadio = scan();
    } else if (device) {
      stopRadio = connect(device);
    } else {
      state.set({status: 'noProbe'});
    }
  };

  const isStarted = () => stopWatching !== null;

  const setAccess = (next: Access) => {
    if (isStarted() && next !== access) {
      access = next;
      restartRadio();
    }
  };

  const refresh = async (readAccess = source.checkAccess) => {
    remembered ??= await recallProbe();
    setAccess(await readAccess());
  };

  const watch = (): Stop => {
    const stopListening = source.onAccessChange(() => refresh());
    const appState = AppState.addEventListener('change', status => {
      if (status === 'active') {
        // Timers stand still in the background, so the sample may be of any age.
        sampler.discard();
        void refresh();
      }
    });
    return () => {
      stopListening();
      appState.remove();
    };
  };

  return {
    state,
    sample: sampler.sample,
    start: async () => {
      const readAccess = hasAsked ? source.checkAccess : source.askAccess;
      hasAsked = true;
      stopWatching ??= watch();
      await refresh(readAccess);
    },
    release: () => {
      stopWatching?.();
      stopWatching = null;
      access = null;
      isSearching = false;
      picked = null;
      restartRadio();
    },
    enable: async () => {
      if (access === 'denied') {
        await refresh(source.askAccess);
      } else if (access !== null && access !== 'ready') {
        await source.openSettings(access);
      }
    },
    search: () => {
      isSearching = true;
      picked = null;
      restartRadio();
    },
    cancelSearch: () => {
      if (isSearching || state.getSnapshot().status === 'notAProbe') {
        isSearching = false;
        restartRadio();
        // Location being off stops a search, but not a connection.
        void refresh();
      }
    },
    pick: device => {
      isSearching = false;
      picked = device;
      restartRadio();
    },
    forget: async () => {
      await forgetProbe();
      remembered = null;
      picked = null;
      restartRadio();
    },
    discardSample: sampler.discard,
  };
};
