import {
  type Account,
  newPasswordSchema,
  resetSchema,
  signInSchema,
} from '../../../domain/people';
import {version} from '../../package.json';
import {
  requestReset,
  setPassword,
  signIn,
} from '../services/accounts/passwords';
import {endSession} from '../services/accounts/sessions';
import {bodyOf, type Routes} from './exchange';

export const authRoutes: Routes = (router, gate) => {
  router.post('/auth/login', async (request, response) => {
    const credentials = bodyOf(request, signInSchema);
    response.json(await signIn(gate.anyone(request), credentials));
  });

  router.post('/auth/reset', async (request, response) => {
    const {email} = bodyOf(request, resetSchema);
    await requestReset(gate.anyone(request), email);
    response.status(202).json({});
  });

  router.post('/auth/password', async (request, response) => {
    const newPassword = bodyOf(request, newPasswordSchema);
    response.json(await setPassword(gate.anyone(request), newPassword));
  });

  router.post('/auth/logout', async (request, response) => {
    const context = await gate.signedIn(request);
    await endSession(context, context.token);
    response.status(204).end();
  });

  router.get('/me', async (request, response) => {
    const {user, site} = await gate.signedIn(request);
    response.json({user, site, serverVersion: version} satisfies Account);
  });
};
