import {password} from '../../server/__tests__/support/builders';
import {untilOverview} from '../care/yard';
import {tap, type} from '../support/hands';

export const signInAs = async ({user}) => {
  await type('E-mail', user.email);
  await type('Password', password);
  await tap('Sign in');
  await untilOverview();
};

export const signOut = async () => {
  await tap('More');
  await tap('Sign out');
};
