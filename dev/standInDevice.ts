import {version} from '../package.json';
import type {
  Device,
  FileShelf,
  Notice,
  ShelvedFile,
  TokenVault,
} from '../src/types/device';
import {createScriptedProbe} from './scriptedProbe';

const createTokenVault = (): TokenVault => {
  let kept: string | null = null;
  return {
    read: async () => kept,
    write: async token => {
      kept = token;
    },
    clear: async () => {
      kept = null;
    },
  };
};

/** A file's path is its name. */
const createFileShelf = () => {
  const contents = new Map<string, Uint8Array>();
  const shelf: FileShelf = {
    save: async (name, bytes) => {
      contents.set(name, bytes);
      return name;
    },
    find: async name => (contents.has(name) ? name : null),
    remove: async name => {
      contents.delete(name);
    },
    clear: async () => contents.clear(),
  };
  return {...shelf, contents};
};

const createNotifier = () => {
  const shown: Notice[] = [];
  const listeners = new Set<(windrowId: string) => void>();
  return {
    shown,
    tap: (notice: Notice) =>
      listeners.forEach(listener => listener(notice.windrowId)),
    askPermission: async () => {},
    isAllowed: async () => true,
    show: async (notice: Notice) => {
      shown.push(notice);
    },
    clear: async () => {
      shown.length = 0;
    },
    onOpen: (listener: (windrowId: string) => void) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};

const createSharing = () => {
  const shared: ShelvedFile[][] = [];
  const printed: ShelvedFile[] = [];
  return {
    shared,
    printed,
    share: async (files: ShelvedFile[]) => {
      shared.push(files);
    },
    print: async (file: ShelvedFile) => {
      printed.push(file);
    },
  };
};

/** A phone's services in memory, which note what the app asked of them. The caller brings the two views. */
export const createStandInDevice = (
  views: Pick<Device, 'PdfView' | 'DatePicker'>,
) => {
  const wakeLocks = new Set<object>();
  const device = {
    ...views,
    probe: createScriptedProbe(),
    tokenVault: createTokenVault(),
    files: createFileShelf(),
    notifier: createNotifier(),
    sharing: createSharing(),
    keepAwake: () => {
      const lock = {};
      wakeLocks.add(lock);
      return () => {
        wakeLocks.delete(lock);
      };
    },
    appVersion: version,
    allowsPlainHttp: true,
  } satisfies Device;
  return {...device, isKeptAwake: () => wakeLocks.size > 0};
};
