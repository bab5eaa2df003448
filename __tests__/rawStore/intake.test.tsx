import {screen} from '@testing-library/react-native';
import {anAdmin} from '../../server/__tests__/support/builders';
import {pdfText} from '../../server/__tests__/support/pdfText';
import {pickDate, tap, type, untilGone} from '../support/hands';
import {server} from '../support/server';
import {
  aFilledIntakeForm,
  field,
  goBackFromSlip,
  lotsOf,
  openIntakeForm,
  slipsOf,
  untilSlipOpens,
} from './steps';

describe('saving an intake', () => {
  it('opens a numbered intake slip', async () => {
    const {phone} = await aFilledIntakeForm();
    await tap('Save');
    expect(await pdfText(await phone.shownPdf())).toMatch(
      /IN-\d{4}-0001.*Net weight 8\.0 t/,
    );
  });

  it('puts a lot of 8.0 t in the raw store for 12.4 t gross and 4.4 t tare', async () => {
    await aFilledIntakeForm();
    await tap('Save');
    await goBackFromSlip();
    expect(
      await screen.findByRole('button', {name: /Town gardens/}),
    ).toHaveTextContent(/8\.0 t/);
  });

  it('is refused with the unknown waste key 999999', async () => {
    const {admin} = await aFilledIntakeForm({'Waste key': '999999'});
    await tap('Save');
    expect(await screen.findByText(/Unknown waste key/)).toBeVisible();
    expect(await slipsOf(admin)).toEqual([]);
  });

  it('takes a volume in place of weights', async () => {
    const {admin} = await aFilledIntakeForm();
    await tap('Volume');
    await type('Volume', '12,5');
    await tap('Save');
    await untilSlipOpens();
    expect(await lotsOf(admin)).toMatchObject([
      {unit: 'm3', receivedQty: 12.5, grossT: null},
    ]);
  });

  it('takes a supplier that was added without leaving the form', async () => {
    const {admin} = await aFilledIntakeForm();
    await tap('Supplier');
    await tap('New supplier');
    await type('Name', 'Hill farm');
    await tap('Add supplier');
    await screen.findByText('Hill farm');
    await tap('Save');
    await untilSlipOpens();
    expect(await lotsOf(admin)).toMatchObject([{supplierName: 'Hill farm'}]);
  });

  it.each(['00:30', '23:30'])(
    'keeps the day of a date picked at %s',
    async time => {
      const {admin} = await aFilledIntakeForm();
      await pickDate('Date', new Date(`2025-01-01T${time}`));
      await tap('Save');
      await untilSlipOpens();
      expect(await lotsOf(admin)).toMatchObject([{receivedAt: '2025-01-01'}]);
    },
  );

  it('needs a connection', async () => {
    const {phone} = await aFilledIntakeForm();
    phone.goOffline();
    expect(await screen.findByText('Needs connection')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  it('shows a refusal, keeps what was typed and changes nothing', async () => {
    const {admin} = await aFilledIntakeForm({Gross: '12,4'});
    await pickDate('Date', new Date(2099, 0, 1));
    await tap('Save');
    expect(
      await screen.findByText(/The date cannot be later than/),
    ).toBeVisible();
    expect(field('Gross')).toHaveDisplayValue('12,4');
    expect(await lotsOf(admin)).toEqual([]);
    expect(await slipsOf(admin)).toEqual([]);
  });
});

describe('the weights', () => {
  it('give the exact net weight as they are typed', async () => {
    await openIntakeForm(await anAdmin(server));
    await type('Gross', '8,2');
    await type('Tare', '4.4');
    expect(await screen.findByText('3.8 t')).toBeVisible();
  });

  it('are refused in kilograms', async () => {
    await aFilledIntakeForm({Gross: '12400'});
    await tap('Save');
    expect(await screen.findByText(/This field is in tonnes/)).toBeVisible();
  });

  it('lose the error at the tare once the gross is mended', async () => {
    await aFilledIntakeForm({Gross: '2.4'});
    await tap('Save');
    expect(await screen.findByText(/Tare must be less/)).toBeVisible();
    await type('Gross', '12.4');
    await untilGone(/Tare must be less/);
  });
});

describe('a hazardous key', () => {
  it('is not saved if the question is turned down', async () => {
    const {phone} = await aFilledIntakeForm({'Waste key': '200137'});
    await tap('Save');
    await screen.findByText('Accept hazardous waste?');
    await tap('Cancel');
    await screen.findByRole('button', {name: 'Save', busy: false});
    expect(phone.network.requests).not.toContain('POST /intakes');
  });

  it('is saved once the load is accepted', async () => {
    const {admin} = await aFilledIntakeForm({'Waste key': '20 01 37'});
    await tap('Save');
    await tap('Accept load');
    await untilSlipOpens();
    expect(await lotsOf(admin)).toMatchObject([{wasteKey: '200137'}]);
  });
});
