import type {DocumentLink} from '../../../domain/documents';
import type {FileShelf, ShelvedFile} from '../../types/device';
import type {Backend} from '../backend/backend';

/** A copy marked VOID has a name of its own, so an unmarked one can never pass for it. */
const fileName = (stem: string, isVoid: boolean) =>
  isVoid ? `${stem}-VOID.pdf` : `${stem}.pdf`;

/** The PDFs of documents, kept on the phone. */
export const documentCopies = (backend: Backend, files: FileShelf) => {
  const download = async (id: string, isVoid: boolean) =>
    files.save(fileName(id, isVoid), await backend.documents.file(id));

  /** Downloads the copy only if the phone does not have it. */
  const get = async (
    {id, number}: DocumentLink,
    isVoid: boolean,
  ): Promise<ShelvedFile> => ({
    name: fileName(number, isVoid),
    path:
      (await files.find(fileName(id, isVoid))) ?? (await download(id, isVoid)),
    mimeType: 'application/pdf',
  });

  /** The unmarked copy goes first, so it is gone even if the download fails. */
  const replaceVoided = async (id: string) => {
    const unmarked = fileName(id, false);
    if (await files.find(unmarked)) {
      await files.remove(unmarked);
      // The details say who voided it and why, for when it is opened offline.
      await Promise.all([download(id, true), backend.documents.get(id)]);
    }
  };

  return {get, download, replaceVoided};
};
