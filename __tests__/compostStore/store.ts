import {screen} from '@testing-library/react-native';
import {ok} from '../../server/__tests__/support/caller';
import {tap} from '../support/hands';
import {openApp} from '../support/phone';

export const openStore = async caller => {
  const phone = await openApp(caller);
  await tap('Compost store');
  return phone;
};

export const openBatch = async (caller, batch) => {
  const phone = await openStore(caller);
  await tap(batch.code);
  await screen.findByText('Source windrows');
  return phone;
};

export const savedBatch = (caller, batch) =>
  ok(caller.get(`/batches/${batch.id}`));
