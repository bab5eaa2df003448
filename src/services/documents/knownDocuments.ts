import type {QueryClient} from '@tanstack/react-query';
import type {DocumentDetail, IssuedDocument} from '../../../domain/documents';
import type {DocumentNews} from '../backend/documentNews';

// What the phone knows of documents. It stands in the cache, and so outlives a restart.

/** Voiding is final, so this list only grows: a late, older reply cannot undo it. */
export const voidedIdsIn = (client: QueryClient): string[] =>
  client.getQueryData<string[]>(['voidedIds']) ?? [];

/** The documents that were issued or opened on this phone. */
export const detailsIn = (client: QueryClient): DocumentDetail[] =>
  client
    .getQueriesData<DocumentDetail>({queryKey: ['document']})
    .flatMap(([_key, detail]) => detail ?? []);

/** A document alone, or a delivery slip and then its data sheet. */
export const withCompanion = (detail: DocumentDetail): IssuedDocument[] => {
  const {companion, replaces: _old, replacedBy: _new, ...document} = detail;
  if (!companion) {
    return [document];
  }
  return document.type === 'dataSheet'
    ? [companion, document]
    : [document, companion];
};

const asDetails = (together: IssuedDocument[]): DocumentDetail[] =>
  together.map(document => ({
    ...document,
    companion: together.find(other => other !== document) ?? null,
    replaces: null,
    replacedBy: null,
  }));

const detailsFrom = ({issued = [], opened}: DocumentNews) =>
  asDetails(opened ? withCompanion(opened) : issued).map(detail =>
    detail.id === opened?.id ? opened : detail,
  );

/** A lot's new slip voids the ones before it. */
const idsReplacedBy = (client: QueryClient, slip: DocumentDetail) => {
  const earlier = detailsIn(client).filter(
    ({lotId, createdAt}) =>
      lotId !== null && lotId === slip.lotId && createdAt < slip.createdAt,
  );
  return [...earlier, slip.replaces].flatMap(replaced => replaced?.id ?? []);
};

/** Gives the ids that were not known to be void until now. */
export const noteNews = (client: QueryClient, news: DocumentNews): string[] => {
  const voidedIds = new Set(news.voidedIds);
  for (const detail of detailsFrom(news)) {
    client.setQueryData(['document', detail.id], detail);
    idsReplacedBy(client, detail).forEach(id => voidedIds.add(id));
    if (detail.voided) {
      voidedIds.add(detail.id);
    }
  }
  const knownIds = voidedIdsIn(client);
  const newIds = [...voidedIds].filter(id => !knownIds.includes(id));
  client.setQueryData(['voidedIds'], [...knownIds, ...newIds]);
  return newIds;
};

/** Slips that their lot no longer names. Either a colleague corrected them, or the reply is a late one. */
export const doubtfulSlipIds = (
  client: QueryClient,
  {lots = []}: DocumentNews,
): string[] =>
  detailsIn(client)
    .filter(slip =>
      lots.some(lot => lot.id === slip.lotId && lot.slipDocId !== slip.id),
    )
    .map(slip => slip.id)
    .filter(id => !voidedIdsIn(client).includes(id));
