import {screen} from '@testing-library/react-native';
import {anAdmin, anIntake} from '../../server/__tests__/support/builders';
import {today} from '../../src/utils/phoneTime';
import {tap, type} from '../support/hands';
import {server} from '../support/server';
import {
  aFilledIntakeForm,
  fillInIntake,
  openRawStore,
  slipsOf,
  untilSlipOpens,
} from './steps';

describe('after a lost reply', () => {
  const anUnansweredSave = async () => {
    const {admin, phone} = await aFilledIntakeForm();
    phone.network.loseReply('POST /intakes');
    await tap('Save');
    await screen.findByText(/The server did not answer/);
    return {admin, phone};
  };

  it('a second Save gives one slip', async () => {
    const {admin} = await anUnansweredSave();
    await tap('Save');
    await untilSlipOpens();
    expect(await slipsOf(admin)).toHaveLength(1);
  });

  it('a Save with other values says what was saved', async () => {
    await anUnansweredSave();
    await type('Gross', '13.4');
    await tap('Save');
    expect(
      await screen.findByText(/Already saved as IN-\d{4}-0001/),
    ).toBeVisible();
    expect(screen.getByText('12.4 t')).toBeVisible();
  });

  it('a Save with other values leads to the first slip', async () => {
    const {admin} = await anUnansweredSave();
    await type('Gross', '13.4');
    await tap('Save');
    await tap('Open slip');
    await untilSlipOpens();
    expect(await slipsOf(admin)).toMatchObject([{qty: 8}]);
  });

  const leaveAndStartAgain = async () => {
    await tap('Cancel');
    await tap('Leave');
    await tap('New intake');
  };

  it('a new form says that the intake was saved', async () => {
    await anUnansweredSave();
    await leaveAndStartAgain();
    expect(await screen.findByText(/last intake was saved/)).toBeVisible();
  });

  it('a new form leads to the slip, also after a restart', async () => {
    const {phone} = await anUnansweredSave();
    phone.restart();
    await tap('Raw store');
    await tap('New intake');
    await tap('Open slip');
    expect(await untilSlipOpens()).toBeVisible();
  });

  it('no new form opens until the server has said what became of the last', async () => {
    const {phone} = await anUnansweredSave();
    phone.network.drop('GET /documents/');
    await leaveAndStartAgain();
    await screen.findByText('Try again');
    expect(screen.queryByLabelText('Gross')).toBeNull();
  });

  it('another load gets a number of its own', async () => {
    const {admin} = await anUnansweredSave();
    await leaveAndStartAgain();
    await tap('Another intake');
    await fillInIntake({Gross: '13.4'});
    await tap('Save');
    await untilSlipOpens();
    expect(await slipsOf(admin)).toMatchObject([{qty: 9}, {qty: 8}]);
  });

  it('a load that never reached the server can be entered again', async () => {
    const {admin, phone} = await aFilledIntakeForm();
    phone.network.drop('POST /intakes');
    await tap('Save');
    await screen.findByText(/The server did not answer/);
    phone.network.mend();
    await leaveAndStartAgain();
    await fillInIntake();
    await tap('Save');
    await untilSlipOpens();
    expect(await slipsOf(admin)).toHaveLength(1);
  });
});

describe('a load that was recorded on another phone', () => {
  const enterItAgain = async () => {
    const admin = await anAdmin(server);
    await anIntake(admin, {receivedAt: today()});
    await openRawStore(admin);
    await screen.findByText('Town gardens');
    await tap('New intake');
    await fillInIntake();
    await tap('Save');
    return admin;
  };

  it('is named before a number is used', async () => {
    const admin = await enterItAgain();
    await screen.findByText(/^IN-\d+-0001 already records 8\.0 t/);
    expect(await slipsOf(admin)).toHaveLength(1);
  });

  it('can be followed by one just like it', async () => {
    const admin = await enterItAgain();
    await tap('Yes, save it');
    await untilSlipOpens();
    expect(await slipsOf(admin)).toHaveLength(2);
  });
});
