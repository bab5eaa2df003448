import {
  contactChangeSchema,
  contactKinds,
  newContactSchema,
  permissionToAdd,
} from '../../../domain/contacts';
import {
  addContact,
  changeContact,
  listContacts,
} from '../services/site/contacts';
import {bodyOf, idIn, pageAskedFor, type Routes, sendSaved} from './exchange';

/** /suppliers and /customers */
export const contactRoutes: Routes = (router, gate) => {
  for (const kind of contactKinds) {
    router.get(`/${kind}s`, async (request, response) => {
      const context = await gate.permitted(request, 'readRecords');
      response.json(await listContacts(context, kind, pageAskedFor(request)));
    });

    router.post(`/${kind}s`, async (request, response) => {
      const context = await gate.permitted(request, permissionToAdd[kind]);
      const contact = bodyOf(request, newContactSchema);
      sendSaved(response, await addContact(context, kind, contact));
    });

    router.patch(`/${kind}s/:id`, async (request, response) => {
      const context = await gate.permitted(request, 'editContacts');
      const change = bodyOf(request, contactChangeSchema);
      response.json(await changeContact(context, kind, idIn(request), change));
    });
  }
};
