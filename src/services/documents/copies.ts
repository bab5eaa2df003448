import type {QueryClient} from '@tanstack/react-query';
import type {DocumentLink} from '../../../domain/documents';
import type {FileShelf, ShelvedFile} from '../../types/device';
import type {Backend} from '../backend/backend';

/** A copy marked VOID has a name of its own, so an unmarked one can never pass for it. */
const fileName = (stem: string, isVoid: boolean) =>
  isVoid ? `${stem}-VOID.pdf` : `${stem}.pdf`;

/** The PDFs of documents, kept on the phone. */
export const documentCopies = (
  backend: Backend,
  files: FileShelf,
  client: QueryClient,
) => {
  const download = async (id: string, isVoid: boolean) =>
    files.save(fileName(id, isVoid), await backend.documents.file(id));

  // Callers share one query, or a second download would replace a file that is being shown.
  const findOrDownload = (id: string, isVoid: boolean) =>
    client.fetchQuery({
      queryKey: ['file', fileName(id, isVoid)],
      queryFn: async () =>
        (await files.find(fileName(id, isVoid))) ?? download(id, isVoid),
      gcTime: 0,
    });

  const get = async (
    {id, number}: DocumentLink,
    isVoid: boolean,
  ): Promise<ShelvedFile> => ({
    name: fileName(number, isVoid),
    path: await findOrDownload(id, isVoid),
    mimeType: 'application/pdf',
  });

  /** The unmarked copy goes first, so it is gone even if the download fails. */
  const replaceVoided = async (id: string) => {
    const unmarked = fileName(id, false);
    if (await files.find(unmarked)) {
      await files.remove(unmarked);
      // The details say who voided it and why, for when it is opened offline.
      await Promise.all([findOrDownload(id, true), backend.documents.get(id)]);
    }
  };

  return {get, download, replaceVoided};
};
