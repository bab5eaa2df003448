import type {ComponentType} from 'react';
import type {ProbeSource} from '../services/probe/probeSource';

/** Keeps the session token where other apps and backups cannot read it. */
export type TokenVault = {
  /** Null if there is none, or if it can no longer be read. */
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
};

export type Notice = {
  id: string;
  title: string;
  body: string;
  windrowId: string;
};

export type Notifier = {
  askPermission: () => Promise<void>;
  /** Never prompts. */
  isAllowed: () => Promise<boolean>;
  show: (notice: Notice) => Promise<void>;
  /** Takes down every notice that is still showing. */
  clear: () => Promise<void>;
  /** Reports each tap once, the one that launched the app too. */
  onOpen: (listener: (windrowId: string) => void) => () => void;
};

/** Files kept on the phone by name. Each call that finds one gives its path. */
export type FileShelf = {
  /** Writes the whole file or none of it. */
  save: (name: string, bytes: Uint8Array) => Promise<string>;
  find: (name: string) => Promise<string | null>;
  /** Does nothing if there is no such file. */
  remove: (name: string) => Promise<void>;
  clear: () => Promise<void>;
};

export type ShelvedFile = {name: string; path: string; mimeType: string};

export type Sharing = {
  /** Opens one share sheet for all the files. Cancelling is not an error. */
  share: (files: ShelvedFile[]) => Promise<void>;
  print: (file: ShelvedFile) => Promise<void>;
};

export type PdfViewProps = {path: string; onError: () => void};

export type DatePickerProps = {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onPick: (picked: Date) => void;
  onCancel: () => void;
};

/** All that the app needs from the phone. An entry point hands it to App. */
export type Device = {
  probe: ProbeSource;
  tokenVault: TokenVault;
  notifier: Notifier;
  files: FileShelf;
  sharing: Sharing;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
  /** A dialog that is open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
  appVersion: string;
  /** False in a release build, which talks only to https servers. */
  allowsPlainHttp: boolean;
};
