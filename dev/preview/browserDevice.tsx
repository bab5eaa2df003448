import type {
  Device,
  Notice,
  PdfViewProps,
  ShelvedFile,
} from '../../src/types/device';
import {createStandInDevice} from '../standInDevice';
import {BrowserDatePicker} from './BrowserDatePicker';
import {PdfPages} from './PdfPages';

const PdfView = ({path, onError}: PdfViewProps) => (
  <PdfPages bytes={bytesAt(path)} onError={onError} />
);

export const standIns = createStandInDevice({
  PdfView,
  DatePicker: BrowserDatePicker,
});

const bytesAt = (path: string): Uint8Array | undefined =>
  standIns.files.contents.get(path);

const urlOf = ({path, mimeType}: ShelvedFile) =>
  URL.createObjectURL(
    new Blob([bytesAt(path)?.slice() ?? ''], {type: mimeType}),
  );

const download = (file: ShelvedFile) =>
  Object.assign(document.createElement('a'), {
    href: urlOf(file),
    download: file.name,
  }).click();

const showOnPage = async (notice: Notice) => {
  const button = Object.assign(document.createElement('button'), {
    className: 'notice',
    textContent: `${notice.title}\n${notice.body}`,
    onclick: () => {
      button.remove();
      standIns.notifier.tap(notice);
    },
  });
  document.body.append(button);
  setTimeout(() => button.remove(), 4000);
};

export const browserDevice: Device = {
  ...standIns,
  notifier: {...standIns.notifier, show: showOnPage},
  tokenVault: {
    read: async () => localStorage.getItem('token'),
    write: async token => localStorage.setItem('token', token),
    clear: async () => localStorage.removeItem('token'),
  },
  sharing: {
    share: async files => files.forEach(download),
    print: async file => {
      open(urlOf(file));
    },
  },
};
