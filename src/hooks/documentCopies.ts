import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import type {DocumentDetail} from '../../domain/documents';
import {useBackend} from '../context/ConnectionContext';
import {useDevice} from '../context/DeviceContext';
import {documentCopies} from '../services/documents/copies';
import {noteNews, withCompanion} from '../services/documents/knownDocuments';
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
  const {documentNews} = useBackend();
  const client = useQueryClient();
  const copies = useCopies();
  useEffect(
    () =>
      documentNews.subscribe(() => {
        for (const id of noteNews(client, documentNews.getSnapshot())) {
          // If this fails, the marked copy is fetched when the document is next opened.
          copies.replaceVoided(id).catch(() => {});
        }
      }),
    [documentNews, client, copies],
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
