import {and, arrayContains, eq, gte, like, lt, or, sql} from 'drizzle-orm';
import type {
  DocumentDetail,
  DocumentLink,
  DocumentQuery,
  IssuedDocument,
} from '../../../../domain/documents';
import type {Day} from '../../../../domain/fields';
import type {Page} from '../../../../domain/replies';
import {searchWordsOf} from '../../../../domain/searchKeys';
import {documents, voidings} from '../../db/schema/documents';
import type {SiteContext} from '../context';
import {found, ownRow, selectPage} from '../siteRows';

export type NamedFile = {name: string; content: Buffer | string};

const selectDocuments = ({db}: SiteContext) =>
  db
    .select({
      id: documents.id,
      type: documents.type,
      number: documents.number,
      fileRef: sql<string>`'/documents/' || ${documents.id} || '/file'`,
      sha256: documents.sha256,
      createdAt: documents.createdAt,
      partyName: documents.partyName,
      qty: documents.qty,
      unit: documents.unit,
      lotId: documents.lotId,
      deliveryId: documents.deliveryId,
      voided: {
        at: voidings.at,
        userName: voidings.userName,
        reason: voidings.reason,
      },
    })
    .from(documents)
    .leftJoin(voidings, eq(voidings.documentId, documents.id));

// The trigram index behind `like` finds nothing shorter than three characters.
const hasWord = (word: string) =>
  word.length < 3
    ? arrayContains(documents.shortParts, [word])
    : like(documents.searchKey, `%${word.replace(/[\\%_]/g, '\\$&')}%`);

const hasEveryWord = (text: string) => and(...searchWordsOf(text).map(hasWord));

export const listDocuments = (
  context: SiteContext,
  {type, from, to, q, ...page}: DocumentQuery,
): Promise<Page<IssuedDocument>> => {
  const siteTime = (day: Day, time: string) =>
    sql`${`${day} ${time}`}::timestamp at time zone ${context.site.timeZone}`;
  return selectPage(
    context,
    selectDocuments(context),
    {
      table: documents,
      where: and(
        type ? eq(documents.type, type) : undefined,
        from ? gte(documents.createdAt, siteTime(from, '00:00')) : undefined,
        to ? lt(documents.createdAt, siteTime(to, '24:00')) : undefined,
        q ? hasEveryWord(q) : undefined,
      ),
      orderBy: [documents.createdAt, documents.arrival],
      descending: true,
    },
    page,
  );
};

export const getDocument = async (
  context: SiteContext,
  id: string,
): Promise<IssuedDocument> =>
  found(
    await selectDocuments(context).where(ownRow(context, documents, id)),
    'document',
  );

/** A lot's slips, or a delivery's slip and data sheet, in order of issue. */
export const documentsOf = (
  context: SiteContext,
  lotOrDeliveryId: string,
): Promise<IssuedDocument[]> =>
  selectDocuments(context)
    .where(
      and(
        eq(documents.siteId, context.site.id),
        or(
          eq(documents.lotId, lotOrDeliveryId),
          eq(documents.deliveryId, lotOrDeliveryId),
        ),
      ),
    )
    .orderBy(documents.arrival);

const linkTo = (document: IssuedDocument | undefined): DocumentLink | null =>
  document ? {id: document.id, number: document.number} : null;

export const getDocumentDetail = async (
  context: SiteContext,
  id: string,
): Promise<DocumentDetail> => {
  const document = await getDocument(context, id);
  const {lotId, deliveryId} = document;
  const pair = deliveryId ? await documentsOf(context, deliveryId) : [];
  const slips = lotId ? await documentsOf(context, lotId) : [];
  const place = slips.findIndex(slip => slip.id === id);
  return {
    ...document,
    companion: pair.find(other => other.id !== id) ?? null,
    replaces: linkTo(slips[place - 1]),
    replacedBy: linkTo(slips[place + 1]),
  };
};

/** A voided document gives its copy marked VOID, unless the original is asked for. */
export const getDocumentFile = async (
  context: SiteContext,
  id: string,
  {original}: {original: boolean},
): Promise<NamedFile> => {
  const rows = await context.db
    .select({
      number: documents.number,
      issued: documents.pdf,
      marked: voidings.pdf,
    })
    .from(documents)
    .leftJoin(voidings, eq(voidings.documentId, documents.id))
    .where(ownRow(context, documents, id));
  const {number, issued, marked} = found(rows, 'document');
  return marked && !original
    ? {name: `${number}-VOID.pdf`, content: marked}
    : {name: `${number}.pdf`, content: issued};
};
