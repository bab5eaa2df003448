import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {DocumentFilter, IssuedDocument} from '../../domain/documents';
import type {Page} from '../../domain/replies';
import {useBackend, useOnline} from '../context/ConnectionContext';
import {withNewest, withOlder} from '../services/documents/listedPages';
import {searchOnPhone} from '../services/documents/searchOnPhone';

type Listed = Page<IssuedDocument>;

export const isFiltering = (filter: DocumentFilter) =>
  Object.values(filter).some(Boolean);

/** Not `usePages`, which refreshes every loaded page: a long scroll here holds hundreds. */
const useArchivePages = (filter: DocumentFilter) => {
  const {page} = useBackend().documents;
  const client = useQueryClient();
  const queryKey = ['documentSearch', filter] as const;

  const listed = useQuery({
    queryKey,
    queryFn: async () => {
      const newest = await page(filter, null);
      if (!isFiltering(filter)) {
        client.setQueryData(['documents'], newest.items);
      }
      return withNewest(client.getQueryData<Listed>(queryKey), newest);
    },
    structuralSharing: false,
    gcTime: 0,
  });

  const older = useMutation({
    mutationFn: async (cursor: string) => {
      const fetched = await page(filter, cursor);
      client.setQueryData<Listed>(queryKey, soFar =>
        withOlder(soFar, cursor, fetched),
      );
    },
    networkMode: 'always',
    gcTime: 0,
  });

  const next = listed.data?.next;
  return {
    data: listed.data?.items,
    error: listed.error ?? (older.variables === next ? older.error : null),
    refetch: listed.refetch,
    isFetching: older.isPending,
    hasNextPage: Boolean(next),
    fetchNextPage: async () => next && older.mutate(next),
  };
};

/** The archive, newest first. Without the server, it is the part that the phone knows. */
export const useArchive = (filter: DocumentFilter) => {
  const client = useQueryClient();
  const isOnline = useOnline();
  const pages = useArchivePages(filter);
  const isFromPhone = !pages.data && (pages.error !== null || !isOnline);
  return {
    ...pages,
    isFromPhone,
    data: isFromPhone ? searchOnPhone(client, filter) : pages.data,
  };
};
