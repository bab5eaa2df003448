import type {ProbeSource} from '../../probe/probeSource';
import {askAccess, checkAccess, onAccessChange, openSettings} from './access';
import {connect} from './connect';
import {scan} from './scan';

export const bluetoothProbe: ProbeSource = {
  askAccess,
  checkAccess,
  onAccessChange,
  openSettings,
  scan,
  connect,
};
