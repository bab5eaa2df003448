import {sql} from 'drizzle-orm';
import pLimit from 'p-limit';
import type {DocumentType} from '../../../../domain/documents';
import {documentNumber} from '../../../../domain/numbering';
import {searchKeyOf} from '../../../../domain/searchKeys';
import {findWasteKey, type WasteKey} from '../../../../domain/wasteCatalogue';
import {documents} from '../../db/schema/documents';
import {transact} from '../../db/transact';
import {renderDocument} from '../../pdf/renderDocument';
import type {Issue, Party, Snapshot} from '../../pdf/snapshots';
import {sha256} from '../../sha256';
import {dayAtSite} from '../../siteTime';
import type {SiteContext} from '../context';
import {advanceCounter} from '../counters';

// A site issues one document at a time. A burst waits here, and not on a
// database lock, where it would hold every connection that other requests need.
const issuingQueue = pLimit(2);

/** The transaction in which number, stock change, snapshot and PDF are saved together. */
export const transactIssuing = <Result>(
  context: SiteContext,
  work: (tx: SiteContext) => Promise<Result>,
): Promise<Result> => issuingQueue(() => transact(context, work));

export const partyOf = ({name, addressText}: Party): Party => ({
  name,
  addressText,
});

export const catalogueEntryOf = (key: string): WasteKey => {
  const entry = findWasteKey(key);
  if (!entry) {
    throw new Error(
      `The stored waste key ${key} is missing from the catalogue`,
    );
  }
  return entry;
};

/**
 * Waits for the site's turn and only then reads the clock, so that numbers and
 * moments of issue run in the same order. Lock lots and batches before this.
 */
export const beginIssue = async (tx: SiteContext): Promise<Issue> => {
  const {db, site, user, now} = tx;
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${site.id}))`);
  return {
    issuedAt: now().toISOString(),
    timeZone: site.timeZone,
    issuerName: user.name,
    site: partyOf(site),
  };
};

export const takeNumber = async (
  tx: SiteContext,
  {timeZone, issuedAt}: Issue,
  type: DocumentType,
): Promise<string> => {
  const day = dayAtSite(timeZone, issuedAt);
  return documentNumber(type, day, await advanceCounter(tx, type, day));
};

export type Filing = {id: string; fingerprint: string} & (
  {lotId: string} | {deliveryId: string}
);

export const fileDocument = async (
  tx: SiteContext,
  filing: Filing,
  snapshot: Snapshot,
) => {
  const {type, number, issuedAt, party, qty, unit} = snapshot;
  const pdf = await renderDocument(snapshot);
  await tx.db.insert(documents).values({
    ...filing,
    siteId: tx.site.id,
    type,
    number,
    createdAt: issuedAt,
    issuedBy: tx.user.id,
    partyName: party.name,
    qty,
    unit,
    searchKey: searchKeyOf(`${number} ${party.name}`),
    payloadSnapshot: snapshot,
    pdf,
    sha256: sha256(pdf),
  });
};
