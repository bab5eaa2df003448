import {Platform} from 'react-native';
import {getVersion} from 'react-native-device-info';
import type {Device} from '../../types/device';
import {AndroidDatePicker} from './AndroidDatePicker';
import {bluetoothProbe} from './bluetooth/bluetoothProbe';
import {fileShelf} from './fileShelf';
import {IosDatePicker} from './IosDatePicker';
import {keepAwake} from './keepAwake';
import {notifier} from './notifier';
import {PdfView} from './PdfView';
import {sharing} from './sharing';
import {tokenVault} from './tokenVault';

export const phoneDevice: Device = {
  probe: bluetoothProbe,
  tokenVault,
  notifier,
  files: fileShelf,
  sharing,
  PdfView,
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  keepAwake,
  appVersion: getVersion(),
  allowsPlainHttp: __DEV__,
};
