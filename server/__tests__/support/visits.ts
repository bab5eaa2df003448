import {randomUUID} from 'node:crypto';
import {anEmail, password} from './builders';
import {callerAt, ok} from './caller';

// What people do before they are signed in.

export const signIn = (server, email, typed = password) =>
  callerAt(server.url).post('/auth/login', {email, password: typed});

export const askForReset = (server, email) =>
  callerAt(server.url).post('/auth/reset', {email});

export const enterCode = (server, code, fields) =>
  callerAt(server.url).post('/auth/password', {code, password, ...fields});

export const aResetCode = async (server, email) => {
  await ok(askForReset(server, email));
  return server.takeCode(email);
};

export const invitationRequest = fields => ({
  id: randomUUID(),
  email: anEmail(),
  role: 'operator',
  ...fields,
});

/** Someone who has not joined yet, with the code that was mailed. */
export const anInvitedUser = async (server, admin, fields) => {
  const user = await ok(admin.post('/users', invitationRequest(fields)));
  return {...user, code: await server.takeCode(user.email)};
};
