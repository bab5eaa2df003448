import {documents, voidings} from '../../db/schema/documents';
import {renderDocument} from '../../pdf/renderDocument';
import {sha256} from '../../sha256';
import type {SiteContext} from '../context';
import {found, ownRow} from '../siteRows';

/** Adds the record of voiding and the copy marked VOID. The document itself stays as issued. */
export const markVoid = async (
  tx: SiteContext,
  documentId: string,
  reason: string,
  replacedByNumber: string | null = null,
) => {
  const rows = await tx.db
    .select({snapshot: documents.payloadSnapshot})
    .from(documents)
    .where(ownRow(tx, documents, documentId));
  const voiding = {at: tx.now().toISOString(), userName: tx.user.name, reason};
  const pdf = await renderDocument(found(rows, 'document').snapshot, {
    ...voiding,
    replacedByNumber,
  });
  await tx.db.insert(voidings).values({
    ...voiding,
    documentId,
    userId: tx.user.id,
    pdf,
    sha256: sha256(pdf),
  });
};
