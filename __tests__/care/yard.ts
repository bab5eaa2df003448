import {screen} from '@testing-library/react-native';
import {itemsAt} from '../../server/__tests__/support/caller';
import {
  aYard as aYardOfRows,
  tapAfterPause,
  typeValues,
} from '../readings/yard';
import {tap, type} from '../support/hands';

/** A site with windrows on "Row 1", "Row 2" and so on, and its admin's phone with the app not yet open. */
export const aYard = async rows => {
  const {admin, windrows, phone} = await aYardOfRows({rows, knowsProbe: false});
  const [windrow] = windrows;
  const log = ({id} = windrow) => itemsAt(admin, `/windrows/${id}/log`);
  return {admin, windrows, windrow, log, phone};
};

export const untilOverview = () => screen.findByText('Row 1');

/** The count in the header. The tabs have a second one, in a header that is never drawn. */
export const unsentBadge = async text => (await screen.findAllByText(text))[0];

export const untilAllSent = () => unsentBadge('All sent');

export const openYard = async windrowCount => {
  const yard = await aYard(windrowCount);
  yard.phone.open();
  await untilOverview();
  return yard;
};

export const openWindrow = async () => {
  const yard = await openYard();
  await tap('Row 1');
  await screen.findByText('Nothing logged yet');
  return yard;
};

const untilFormCloses = () => screen.findByRole('button', {name: 'Add turn'});

export const saveEntry = async () => {
  await tap(/^Save/);
  await untilFormCloses();
};

export const addWater = async (litres = '500') => {
  await tap('Add water');
  await type('Litres', litres);
  await type('Source', 'Well');
  await saveEntry();
};

export const addTurn = async (machine = 'Wheel loader') => {
  await tap('Add turn');
  await type('Machine', machine);
  await saveEntry();
};

export const takeReading = async tempC => {
  await tap('Take reading');
  await typeValues(tempC);
  await tapAfterPause('Save');
  await untilFormCloses();
};
