import type {Device} from '../types/device';
import {requiredContext} from './requiredContext';

export const [DeviceContext, useDevice] =
  requiredContext<Device>('DeviceContext');
