/** What stands between the app and the radio. */
export type Obstacle =
  'denied' | 'deniedForGood' | 'off' | 'locationOff' | 'unsupported';

export type Access = 'ready' | Obstacle;

/** Whether it is a probe shows only after connecting. */
export type NearbyDevice = {id: string; name: string};

/** Once this is called, no listener of what it stops is called again. */
export type Stop = () => void;

export type ScanListener = {
  /** May report the same device many times. */
  onFound: (device: NearbyDevice) => void;
  /** The scan is over. Only a scan can tell that location is off. */
  onObstacle: (obstacle: Obstacle) => void;
};

/** `lost` also stands for a device that was never reached. */
export type ConnectionEnd = 'lost' | 'notAProbe';

export type ConnectionListener = {
  onConnected: () => void;
  /** Part of a record, a whole one or several. */
  onPacket: (bytes: Uint8Array) => void;
  onEnd: (reason: ConnectionEnd) => void;
};

/** The radio. No listener is called before the call that took it returns. */
export type ProbeSource = {
  /** Shows the system's permission prompt, if one is due. */
  askAccess: () => Promise<Access>;
  checkAccess: () => Promise<Access>;
  /** Says when `checkAccess` may have a new answer. */
  onAccessChange: (listener: () => void) => Stop;
  openSettings: (obstacle: Obstacle) => Promise<void>;
  /** One scan at a time. */
  scan: (listener: ScanListener) => Stop;
  /** One attempt, and one connection at a time. */
  connect: (deviceId: string, listener: ConnectionListener) => Stop;
};
