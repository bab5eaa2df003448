import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import type {DocumentDetail, IssuedDocument} from '../../domain/documents';
import {useBackend, useOnline} from '../context/ConnectionContext';
import {useDevice} from '../context/DeviceContext';
import {documentCopies} from '../services/documents/copies';
import {
  doubtfulSlipIds,
  noteNews,
  voidedIdsIn,
  withCompanion,
} from '../services/documents/knownDocuments';
import {useIsVoid} from './documents';

const useCopies = () => {
  const backend = useBackend();
  const {files} = useDevice();
  const client = useQueryClient();
  return useMemo(
    () => documentCopies(backend, files, client),
    [backend, files, client],
  );
};

/** Keeps the phone's documents in step with the server's replies. Call it once, above the screens. */
export const useDocumentNews = () => {
  const {documentNews, documents} = useBackend();
  const client = useQueryClient();
  const copies = useCopies();
  useEffect(
    () =>
      documentNews.subscribe(() => {
        const news = documentNews.getSnapshot();
        // What fails here is made up for when the document is next opened.
        for (const id of noteNews(client, news)) {
          copies.replaceVoided(id).catch(() => {});
        }
        for (const id of doubtfulSlipIds(client, news)) {
          documents.get(id).catch(() => {});
        }
      }),
    [documentNews, documents, client, copies],
  );
};

/** A document's PDF, and all that are shared with it. A pair is fetched whole, so that both open offline. */
export const useDocumentFiles = (document: DocumentDetail) => {
  const copies = useCopies();
  const isVoid = useIsVoid();
  const together = withCompanion(document);
  const ids = together.map(({id}) => id);
  const areVoid = together.some(isVoid);
  const {data, error, refetch} = useQuery({
    queryKey: ['file', ids, areVoid],
    queryFn: () => Promise.all(together.map(each => copies.get(each, areVoid))),
    gcTime: 0,
  });
  return {
    own: {data: data?.[ids.indexOf(document.id)], error, refetch},
    all: data,
    downloadAgain: () => copies.download(document.id, areVoid),
  };
};

/** A colleague may void a document while it lies open here. Without an answer, what the phone knows must do. */
export const useVoidCheck = (document: IssuedDocument) => {
  const backend = useBackend();
  const client = useQueryClient();
  const isOnline = useOnline();
  const isVoid = useIsVoid();
  return async () => {
    if (isVoid(document) || !isOnline) {
      return;
    }
    await backend.documents.get(document.id).catch(() => {});
    if (voidedIdsIn(client).includes(document.id)) {
      throw new Error(`${document.number} has been voided`);
    }
  };
};
