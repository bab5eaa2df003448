import {fireEvent, screen} from '@testing-library/react-native';
import {anAdmin, aSupplier} from '../../server/__tests__/support/builders';
import {itemsAt} from '../../server/__tests__/support/caller';
import {pick, tap, type} from '../support/hands';
import {openApp} from '../support/phone';
import {server} from '../support/server';

export const openRawStore = async caller => {
  const phone = await openApp(caller);
  await tap('Raw store');
  return phone;
};

export const openIntakeForm = async caller => {
  const phone = await openRawStore(caller);
  await tap('New intake');
  return phone;
};

/** An intake of 12.4 t less 4.4 t. */
export const fillInIntake = async typed => {
  await pick('Supplier', /Town gardens/);
  const fields = {
    'Waste key': '200201',
    Description: 'Hedge cuttings',
    Gross: '12.4',
    Tare: '4.4',
    ...typed,
  };
  for (const [label, text] of Object.entries(fields)) {
    await type(label, text);
  }
};

/** On a new site, an intake that only needs saving. */
export const aFilledIntakeForm = async typed => {
  const admin = await anAdmin(server);
  await aSupplier(admin);
  const phone = await openIntakeForm(admin);
  await fillInIntake(typed);
  return {admin, phone};
};

export const field = label => screen.getByLabelText(label);

export const untilSlipOpens = () => screen.findByTestId('pdf');

/** The header's Back button is native, so this is what it tells the navigator. */
export const goBackFromSlip = async () =>
  fireEvent(await untilSlipOpens(), 'dismissed', {
    nativeEvent: {dismissCount: 1},
  });

export const lotsOf = caller => itemsAt(caller, '/lots');

export const slipsOf = caller => itemsAt(caller, '/documents');
