import {BleManager} from 'react-native-ble-plx';

let manager: BleManager | undefined;

/** Made on first use, because making it shows iOS's permission prompt. */
export const bleManager = (): BleManager => (manager ??= new BleManager());
