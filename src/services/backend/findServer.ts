import {type Backend, createBackend} from './backend';
import {NoAnswer, Refused} from './failures';

/** A proxy answers with a 5xx while the server behind it is down. */
const isDown = (answer: unknown) =>
  (answer instanceof NoAnswer || answer instanceof Refused) &&
  (answer.status === undefined || answer.status >= 500);

/**
 * The server at a typed address. It is known by how it turns away a call without
 * a token, so that no password or code goes to an address that was mistyped.
 */
export const findServer = async (serverUrl: string): Promise<Backend> => {
  const backend = createBackend({serverUrl});
  const answer = await backend.auth.account().catch((error: unknown) => error);
  if (answer instanceof Refused && answer.code === 'notSignedIn') {
    return backend;
  }
  if (isDown(answer)) {
    throw answer;
  }
  throw new Error(
    'This address answers, but not as a Turnwell server. Check the address, and whether the Wi-Fi needs a login',
  );
};
