import type {QueryClient} from '@tanstack/react-query';
import type {DocumentFilter, IssuedDocument} from '../../../domain/documents';
import {holdsEveryWord, searchWordsOf} from '../../../domain/searchKeys';
import {dayOnPhone} from '../../utils/phoneTime';
import {detailsIn} from './knownDocuments';

const matches = (document: IssuedDocument, filter: DocumentFilter) => {
  const {type, from, to, q} = filter;
  const day = dayOnPhone(document.createdAt);
  const text = `${document.number} ${document.partyName}`;
  return (
    (!type || document.type === type) &&
    (!from || day >= from) &&
    (!to || day <= to) &&
    holdsEveryWord(text, searchWordsOf(q ?? ''))
  );
};

/** Searches the archive's newest page, as last seen, and what was issued or opened here. Newest first. */
export const searchOnPhone = (
  client: QueryClient,
  filter: DocumentFilter,
): IssuedDocument[] => {
  const newestPage = client.getQueryData<IssuedDocument[]>(['documents']) ?? [];
  const byId = new Map(
    [...newestPage, ...detailsIn(client)].map(known => [known.id, known]),
  );
  return [...byId.values()]
    .filter(known => matches(known, filter))
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
};
