import {randomUUID} from 'node:crypto';
import {daysAgo} from '../../server/__tests__/support/requests';
import {aWindrowOnServer, leftIn} from './outboxes';

const ourError = {code: 'someCode', message: 'The reason'};
const page = '<html><body>Welcome</body></html>';

const leftAfter = async causeFault => {
  const {network, openOutbox, watering} = await aWindrowOnServer();
  causeFault(network);
  const outbox = openOutbox();
  await outbox.add([watering()]);
  return leftIn(outbox);
};

const leftAfterReply = (status, body) =>
  leftAfter(network => network.answer('POST', status, body));

it('removes an entry once the server echoes its id', async () => {
  expect(await leftAfter(() => {})).toEqual([]);
});

it('keeps an entry pending when nothing answers', async () => {
  const left = await leftAfter(network => network.drop());
  expect(left).toMatchObject([{failure: null}]);
});

it('keeps an entry pending when the reply is lost', async () => {
  const left = await leftAfter(network => network.loseReply('POST'));
  expect(left).toMatchObject([{failure: null}]);
});

it.each([
  ['our 401', 401, ourError],
  ['our 429', 429, ourError],
  ['our 500', 500, ourError],
  ['our 503', 503, ourError],
  ['a Wi-Fi portal’s page', 200, page],
  ['a Wi-Fi portal’s JSON', 200, {captive: true}],
  ['a success without a body', 204, ''],
  ['a success that holds only null', 200, null],
  ['a success with another id', 201, {id: randomUUID()}],
  ['a proxy’s 403', 403, page],
  ['a proxy’s 404', 404, page],
  ['a proxy’s 404 in JSON', 404, {message: 'No route matched'}],
  ['a proxy’s 502', 502, page],
])('keeps an entry pending after %s', async (_reply, status, body) => {
  expect(await leftAfterReply(status, body)).toMatchObject([{failure: null}]);
});

it.each([403, 404, 409, 413, 422])(
  'marks an entry failed, with the reason, after our %i',
  async status => {
    const left = await leftAfterReply(status, ourError);
    expect(left).toMatchObject([{failure: 'The reason'}]);
  },
);

it('sends nothing past an entry that stays pending', async () => {
  const {network, openOutbox, watering} = await aWindrowOnServer();
  network.answer('POST', 503, ourError);
  const outbox = openOutbox();
  await outbox.add([watering(), watering()]);
  await leftIn(outbox);
  expect(network.requests).toHaveLength(1);
});

it('goes on past a failed entry', async () => {
  const {openOutbox, watering, log} = await aWindrowOnServer();
  const outbox = openOutbox();
  await outbox.add([watering({at: daysAgo(90)}), watering({litres: 2})]);
  await leftIn(outbox);
  expect(await log()).toMatchObject([{litres: 2}]);
});

it('does not send a failed entry again by itself', async () => {
  const {network, openOutbox, watering} = await aWindrowOnServer();
  const outbox = openOutbox();
  await outbox.add([watering({at: daysAgo(90)})]);
  await leftIn(outbox);
  await leftIn(openOutbox());
  expect(network.requests).toHaveLength(1);
});
