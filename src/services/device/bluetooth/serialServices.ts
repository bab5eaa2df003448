import type {Characteristic, Device} from 'react-native-ble-plx';

const serialServices = {
  nordicUart: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  hm10: '0000ffe0-0000-1000-8000-00805f9b34fb',
  microchip: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
};

/** It notifies too, but carries no text. */
const microchipControlPoint = '49535343-4c8a-39b3-2f49-511cff073b7e';

export const isSerialService = (uuid: string): boolean =>
  Object.values(serialServices).includes(uuid);

const sendsText = ({uuid, isNotifiable, isIndicatable}: Characteristic) =>
  (isNotifiable || isIndicatable) && uuid !== microchipControlPoint;

/** For each new connection: the library forgets the services when one ends. */
export const discoverSerialOutput = async (
  device: Device,
): Promise<Characteristic | undefined> => {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(
    services
      .filter(service => isSerialService(service.uuid))
      .map(service => service.characteristics()),
  );
  return characteristics.flat().find(sendsText);
};
