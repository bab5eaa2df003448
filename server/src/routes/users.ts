import {invitationSchema, userChangeSchema} from '../../../domain/people';
import {inviteAgain, inviteUser} from '../services/accounts/invitations';
import {changeUser, listUsers} from '../services/accounts/users';
import {bodyOf, idIn, pageAskedFor, type Routes, sendSaved} from './exchange';

export const userRoutes: Routes = (router, gate) => {
  router.get('/users', async (request, response) => {
    const context = await gate.permitted(request, 'manageSite');
    response.json(await listUsers(context, pageAskedFor(request)));
  });

  router.post('/users', async (request, response) => {
    const context = await gate.permitted(request, 'manageSite');
    const invitation = bodyOf(request, invitationSchema);
    sendSaved(response, await inviteUser(context, invitation));
  });

  router.patch('/users/:id', async (request, response) => {
    const context = await gate.permitted(request, 'manageSite');
    const change = bodyOf(request, userChangeSchema);
    response.json(await changeUser(context, idIn(request), change));
  });

  router.post('/users/:id/invitation', async (request, response) => {
    const context = await gate.permitted(request, 'manageSite');
    response.json(await inviteAgain(context, idIn(request)));
  });
};
