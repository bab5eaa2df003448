import {callerAt, ok} from '../../server/__tests__/support/caller';

const url = process.env.SHARED_SERVER_URL;
const nobody = callerAt(url);

/** The real server that all screen tests share. Each test makes a site of its own on it. */
export const server = {
  url,
  inviteAdmin: email => ok(nobody.post(`/test/admins/${email}`)),
  takeCode: email => ok(nobody.post(`/test/codes/${email}`)),
};
