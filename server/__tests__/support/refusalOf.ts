import {storedRows} from './storedRows';

/** Sends a request, checks that no row changed, and gives `{status, code, message, field}`. */
export const refusalOf = async (server, send) => {
  const before = await storedRows(server);
  const {status, body} = await send();
  expect(await storedRows(server)).toEqual(before);
  return {status, ...body};
};
