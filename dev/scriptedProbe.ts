import {Buffer} from 'buffer';
import type {
  Access,
  ConnectionEnd,
  ConnectionListener,
  NearbyDevice,
  Obstacle,
  ProbeSource,
  ScanListener,
  Stop,
} from '../src/services/probe/probeSource';

export const sampleProbe: NearbyDevice = {id: 'probe-07', name: 'Probe P-07'};

/** Shows up in every scan, and is not a probe. */
export const sampleRadio: NearbyDevice = {id: 'radio', name: 'Loader radio'};

export type ScriptedProbe = ProbeSource & {
  /** Sends the text as it is, in 20-byte packets. Unheard if not connected. */
  send: (text: string) => void;
  setAccess: (access: Access) => void;
  /** Ends the connection. The probe stays in range. */
  dropLink: () => void;
  goOutOfRange: () => void;
  comeIntoRange: () => void;
  /** Sends made-up values that wander as a hot windrow's would. */
  startDrifting: (everyMs?: number) => Stop;
  isConnected: () => boolean;
  /** What the settings were opened for, oldest first. */
  openedSettings: Obstacle[];
};

const packetBytes = 20;

const driftingRecord = (seconds: number): string => {
  const swing = Math.sin(seconds / 20) + Math.sin(seconds / 3) / 10;
  const fields = [
    `T=${(63 + 5 * swing).toFixed(1)}`,
    `CO2=${(11 + 2.5 * swing).toFixed(1)}`,
    `O2=${(9.5 - 2.5 * swing).toFixed(1)}`,
    `CH4=${(0.3 + 0.2 * swing).toFixed(1)}`,
    'ID=P-07',
  ];
  return `${fields.join(';')}\r\n`;
};

/** Not a timer, so that it also runs under a test's fake clock. */
const soon = (action: () => void) => {
  void Promise.resolve().then(action);
};

export const createScriptedProbe = (): ScriptedProbe => {
  const accessListeners = new Set<() => void>();
  const openedSettings: Obstacle[] = [];
  let access: Access = 'ready';
  let inRange = true;
  let scanner: ScanListener | null = null;
  let client: ConnectionListener | null = null;
  let connected = false;

  const advertise = () => {
    scanner?.onFound(sampleRadio);
    if (inRange) {
      scanner?.onFound(sampleProbe);
    }
  };

  const disconnect = () => {
    client = null;
    connected = false;
  };

  const endConnection = (reason: ConnectionEnd) => {
    const listener = client;
    disconnect();
    listener?.onEnd(reason);
  };

  const answer = (deviceId: string) => {
    if (deviceId === sampleRadio.id) {
      endConnection('notAProbe');
    } else if (deviceId === sampleProbe.id && inRange && access === 'ready') {
      connected = true;
      client?.onConnected();
    } else {
      endConnection('lost');
    }
  };

  const send = (text: string) => {
    const bytes = Buffer.from(text, 'utf8');
    for (let at = 0; connected && at < bytes.length; at += packetBytes) {
      client?.onPacket(bytes.subarray(at, at + packetBytes));
    }
  };

  return {
    askAccess: async () => access,
    checkAccess: async () => access,
    onAccessChange: listener => {
      accessListeners.add(listener);
      return () => accessListeners.delete(listener);
    },
    openSettings: async obstacle => {
      openedSettings.push(obstacle);
    },
    scan: listener => {
      scanner = listener;
      soon(advertise);
      return () => {
        scanner = null;
      };
    },
    connect: (deviceId, listener) => {
      client = listener;
      soon(() => {
        if (client === listener) {
          answer(deviceId);
        }
      });
      return disconnect;
    },

    send,
    setAccess: next => {
      access = next;
      accessListeners.forEach(listener => listener());
      if (access !== 'ready') {
        endConnection('lost');
      }
    },
    dropLink: () => endConnection('lost'),
    goOutOfRange: () => {
      inRange = false;
      endConnection('lost');
    },
    comeIntoRange: () => {
      inRange = true;
      advertise();
    },
    startDrifting: (everyMs = 1000) => {
      const timer = setInterval(
        () => send(driftingRecord(Date.now() / 1000)),
        everyMs,
      );
      return () => clearInterval(timer);
    },
    isConnected: () => connected,
    openedSettings,
  };
};
