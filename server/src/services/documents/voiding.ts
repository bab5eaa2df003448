import type {DocumentDetail} from '../../../../domain/documents';
import {refusal} from '../../refusals';
import {returnDelivery} from '../compostStore/deliveries';
import type {SiteContext} from '../context';
import {withdrawLot} from '../rawStore/stock';
import {getDocumentDetail} from './archive';
import {transactIssuing} from './issuing';
import {markVoid} from './voidMarks';

/** Undoes what the document did to stock. False if someone else got there first. */
const undoStockChange = async (
  tx: SiteContext,
  {id, lotId, deliveryId}: DocumentDetail,
): Promise<boolean> => {
  if (lotId) {
    return withdrawLot(tx, lotId, id);
  }
  return deliveryId !== null && returnDelivery(tx, deliveryId);
};

/** Sending the same reason again is a repeat, and changes nothing. */
export const voidDocument = async (
  context: SiteContext,
  id: string,
  reason: string,
): Promise<DocumentDetail> => {
  const document = await getDocumentDetail(context, id);
  await transactIssuing(context, async tx => {
    if (await undoStockChange(tx, document)) {
      await markVoid(tx, id, reason);
      if (document.companion) {
        await markVoid(tx, document.companion.id, reason);
      }
    }
  });
  const voided = await getDocumentDetail(context, id);
  if (voided.voided?.reason !== reason) {
    throw refusal.alreadyVoided(document.number);
  }
  return voided;
};
