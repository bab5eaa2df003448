import {tap} from '../support/hands';
import {openApp} from '../support/phone';

export const openMore = async caller => {
  const phone = await openApp(caller);
  await tap('More');
  return phone;
};

export const openFromMore = async (caller, row) => {
  const phone = await openMore(caller);
  await tap(row);
  return phone;
};
