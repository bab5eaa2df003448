import type {
  Contact,
  ContactChange,
  ContactKind,
} from '../../../domain/contacts';
import type {Client} from './client';

export const contactCalls = (client: Client, kind: ContactKind) => ({
  list: () => client.getAll<Contact>(`/${kind}s`),
  add: (contact: Contact) => client.post<Contact>(`/${kind}s`, contact),
  change: (id: string, change: ContactChange) =>
    client.patch<Contact>(`/${kind}s/${id}`, change),
});
