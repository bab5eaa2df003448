import type {Delivery, IssuedDelivery} from '../../../domain/deliveries';
import type {DocumentDetail, IssuedDocument} from '../../../domain/documents';
import type {LotTrace, RawLot, RecordedIntake} from '../../../domain/lots';
import type {Page} from '../../../domain/replies';
import {createStore, type Store} from '../../utils/store';
import type {Client} from './client';
import {deliveryCalls} from './deliveries';
import {documentCalls} from './documents';
import {lotCalls} from './lots';

/** What one reply says about documents. */
export type DocumentNews = {
  /** An intake slip, or a delivery slip and its data sheet. */
  issued?: IssuedDocument[];
  opened?: DocumentDetail;
  voidedIds?: string[];
  /** Each names its latest slip. */
  lots?: RawLot[];
};

const voidedIdsOf = ({voided, slipDocId, sheetDocId}: Delivery) =>
  voided ? [slipDocId, sheetDocId] : [];

const newsIn = {
  documents: ({items}: Page<IssuedDocument>) => ({
    voidedIds: items.filter(item => item.voided).map(item => item.id),
  }),
  detail: (opened: DocumentDetail) => ({opened}),
  intake: ({document}: RecordedIntake) => ({issued: [document]}),
  lots: (lots: RawLot[]) => ({lots}),
  lot: (lot: LotTrace) => ({
    lots: [lot],
    voidedIds: lot.voided
      ? [lot.slipDocId]
      : lot.deliveries.flatMap(voidedIdsOf),
  }),
  newDelivery: ({documents}: IssuedDelivery) => ({issued: documents}),
  delivery: (delivery: Delivery) => ({voidedIds: voidedIdsOf(delivery)}),
  deliveries: ({items}: Page<Delivery>) => ({
    voidedIds: items.flatMap(voidedIdsOf),
  }),
};

/** The resources whose replies speak of documents. Each passes on its news, whichever screen asked. */
export const callsWithDocumentNews = (client: Client) => {
  const news = createStore<DocumentNews>({});
  const documentNews: Store<DocumentNews> = news;

  const telling =
    <Inputs extends unknown[], Reply>(
      call: (...inputs: Inputs) => Promise<Reply>,
      read: (reply: Reply) => DocumentNews,
    ) =>
    async (...inputs: Inputs) => {
      const reply = await call(...inputs);
      news.set(read(reply));
      return reply;
    };

  const lots = lotCalls(client);
  const deliveries = deliveryCalls(client);
  const documents = documentCalls(client);
  return {
    documentNews,
    lots: {
      ...lots,
      list: telling(lots.list, newsIn.lots),
      get: telling(lots.get, newsIn.lot),
      record: telling(lots.record, newsIn.intake),
      correct: telling(lots.correct, newsIn.intake),
    },
    deliveries: {
      ...deliveries,
      page: telling(deliveries.page, newsIn.deliveries),
      get: telling(deliveries.get, newsIn.delivery),
      issue: telling(deliveries.issue, newsIn.newDelivery),
    },
    documents: {
      ...documents,
      page: telling(documents.page, newsIn.documents),
      get: telling(documents.get, newsIn.detail),
      void: telling(documents.void, newsIn.detail),
    },
  };
};
