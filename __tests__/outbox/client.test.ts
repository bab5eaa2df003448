import {once} from 'node:events';
import {createServer} from 'node:http';
import {createClient} from '../../src/services/backend/client';
import {NoAnswer} from '../../src/services/backend/failures';

const json = {'content-type': 'application/json'};
const notSignedIn = '{"code":"notSignedIn","message":"Sign in to continue"}';

let server;

beforeEach(async () => {
  server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => server.close().closeAllConnections());

const aClient = listeners =>
  createClient({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    ...listeners,
  });

/** A request that has reached the server, which the test answers as it likes. */
const aRequest = async (client = aClient()) => {
  const outcome = client.get('/me').catch(error => error);
  const [, response] = await once(server, 'request');
  return {response, outcome};
};

it('gives up on a server that never answers', async () => {
  const {outcome} = await aRequest();
  expect(await outcome).toBeInstanceOf(NoAnswer);
});

it('takes JSON that was cut short for no answer', async () => {
  const {response, outcome} = await aRequest();
  response.writeHead(200, json).end('{"user":{"na');
  expect(await outcome).toBeInstanceOf(NoAnswer);
});

it('takes an empty reply to a read for no answer', async () => {
  const {response, outcome} = await aRequest();
  response.writeHead(204).end();
  expect(await outcome).toBeInstanceOf(NoAnswer);
});

it.each([
  ['signs out on our 401', notSignedIn, 1],
  ['stays signed in on a proxy’s 401', '{"error":"Unauthorized"}', 0],
])('%s', async (_name, body, calls) => {
  const onSignedOut = jest.fn();
  const {response, outcome} = await aRequest(aClient({onSignedOut}));
  response.writeHead(401, json).end(body);
  await outcome;
  expect(onSignedOut).toHaveBeenCalledTimes(calls);
});

it('stays online when an old request fails after a newer one was answered', async () => {
  const onContact = jest.fn();
  const client = aClient({onContact});
  const older = await aRequest(client);
  const newer = await aRequest(client);
  newer.response.writeHead(200, json).end('{}');
  await newer.outcome;
  older.response.destroy();
  await older.outcome;
  expect(onContact.mock.calls).toEqual([[true]]);
});
