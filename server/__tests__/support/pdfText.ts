import {fork} from 'node:child_process';
import {join} from 'node:path';

export type PdfPage = {
  /** With white space collapsed. */
  text: string;
  /** Where the text stands, in points from the page's bottom left corner. */
  pieces: {text: string; left: number; right: number; baseline: number}[];
};

export const pdfPages = (bytes: Uint8Array): Promise<PdfPage[]> =>
  new Promise((resolve, reject) => {
    fork(join(__dirname, 'pdfReader.mjs'), {serialization: 'advanced'})
      .once('message', resolve)
      .once('error', reject)
      .once('close', () => reject(new Error('The PDF could not be read')))
      .send(bytes);
  });

/** The text of all pages, with white space collapsed. */
export const pdfText = async (bytes: Uint8Array): Promise<string> =>
  (await pdfPages(bytes)).map(page => page.text).join(' ');
