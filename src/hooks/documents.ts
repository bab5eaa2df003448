import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import type {DocumentFilter, IssuedDocument} from '../../domain/documents';
import {useBackend, useOnline} from '../context/ConnectionContext';
import {searchOnPhone} from '../services/documents/searchOnPhone';
import {useChange} from './useChange';
import {usePages} from './usePages';

export const isFiltering = (filter: DocumentFilter) =>
  Object.values(filter).some(Boolean);

/** The archive, newest first. Without the server, it is the part that the phone knows. */
export const useDocuments = (filter: DocumentFilter) => {
  const backend = useBackend();
  const client = useQueryClient();
  const isOnline = useOnline();

  // A long scroll holds hundreds of pages. Only the first is stored, and a
  // return to the app does not fetch them all again.
  const pages = usePages(
    ['documentSearch', filter],
    async cursor => {
      const page = await backend.documents.page(filter, cursor);
      if (cursor === null && !isFiltering(filter)) {
        client.setQueryData(['documents'], page.items);
      }
      return page;
    },
    {staleTime: Infinity, gcTime: 0},
  );

  const isFromPhone = !pages.data && (pages.isError || !isOnline);
  return {
    ...pages,
    isFromPhone,
    data: isFromPhone ? searchOnPhone(client, filter) : pages.data,
  };
};

export const useDocument = (id: string) => {
  const backend = useBackend();
  return useQuery({
    queryKey: ['document', id],
    queryFn: () => backend.documents.get(id),
  });
};

/** Goes by every reply so far, since a document's own record may be older. */
export const useIsVoid = () => {
  const {data: voidedIds = []} = useQuery<string[]>({
    queryKey: ['voidedIds'],
    queryFn: skipToken,
  });
  return ({id, voided}: IssuedDocument) =>
    voided !== null || voidedIds.includes(id);
};

export const useVoidDocument = () =>
  useChange(useBackend().documents.void, [
    'document',
    'lots',
    'lot',
    'batches',
    'batch',
    'deliveries',
  ]);
