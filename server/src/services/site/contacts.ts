import {and, eq} from 'drizzle-orm';
import type {
  Contact,
  ContactChange,
  ContactKind,
} from '../../../../domain/contacts';
import type {Page, PageQuery} from '../../../../domain/replies';
import {contacts} from '../../db/schema/siteLists';
import type {SiteContext} from '../context';
import {type Saved, saveOnce} from '../saveOnce';
import {found, ownRow, selectPage} from '../siteRows';

const selectContacts = ({db}: SiteContext) =>
  db
    .select({
      id: contacts.id,
      name: contacts.name,
      addressText: contacts.addressText,
      contactText: contacts.contactText,
    })
    .from(contacts);

const ownContact = (context: SiteContext, kind: ContactKind, id: string) =>
  and(ownRow(context, contacts, id), eq(contacts.kind, kind));

export const listContacts = (
  context: SiteContext,
  kind: ContactKind,
  page: PageQuery,
): Promise<Page<Contact>> =>
  selectPage(
    context,
    selectContacts(context),
    {
      table: contacts,
      where: eq(contacts.kind, kind),
      orderBy: [contacts.nameKey, contacts.id],
    },
    page,
  );

export const getContact = async (
  context: SiteContext,
  kind: ContactKind,
  id: string,
): Promise<Contact> =>
  found(
    await selectContacts(context).where(ownContact(context, kind, id)),
    kind,
  );

export const addContact = (
  context: SiteContext,
  kind: ContactKind,
  contact: Contact,
): Promise<Saved<Contact>> =>
  saveOnce(context, {
    table: contacts,
    request: contact,
    save: async fingerprint => {
      await context.db.insert(contacts).values({
        ...contact,
        siteId: context.site.id,
        kind,
        nameKey: contact.name.toLowerCase(),
        fingerprint,
      });
      return contact;
    },
    load: () => getContact(context, kind, contact.id),
    nameOf: ({name}) => name,
  });

export const changeContact = async (
  context: SiteContext,
  kind: ContactKind,
  id: string,
  change: ContactChange,
): Promise<Contact> => {
  await context.db
    .update(contacts)
    .set({...change, nameKey: change.name?.toLowerCase()})
    .where(ownContact(context, kind, id));
  return getContact(context, kind, id);
};
