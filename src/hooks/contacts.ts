import {useQuery, useQueryClient} from '@tanstack/react-query';
import type {Contact, ContactKind} from '../../domain/contacts';
import {useBackend} from '../context/ConnectionContext';
import {useChange} from './useChange';

export const useContacts = (kind: ContactKind) =>
  useQuery({
    queryKey: ['contacts', kind],
    queryFn: useBackend().contacts[kind].list,
  });

/** The new contact is in the list at once, so that a form can show it as picked. */
export const useAddContact = (kind: ContactKind) => {
  const backend = useBackend();
  const client = useQueryClient();
  return useChange(
    async (contact: Contact) => {
      const added = await backend.contacts[kind].add(contact);
      client.setQueryData<Contact[]>(['contacts', kind], (known = []) => [
        ...known.filter(({id}) => id !== added.id),
        added,
      ]);
      return added;
    },
    ['contacts'],
  );
};

export const useChangeContact = (kind: ContactKind) =>
  useChange(useBackend().contacts[kind].change, [
    'contacts',
    'lots',
    'overview',
  ]);
