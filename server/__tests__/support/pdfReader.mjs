// pdf.js is an ES module that Jest cannot load, so pdfText.ts runs it here.
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

const readPage = async page => {
  const {items} = await page.getTextContent();
  const text = items.map(item => item.str + (item.hasEOL ? ' ' : '')).join('');
  return {
    text: text.replace(/\s+/g, ' ').trim(),
    pieces: items
      .filter(item => item.str.trim() !== '')
      .map(({str, width, transform: [, , , , left, baseline]}) => ({
        text: str,
        left,
        right: left + width,
        baseline,
      })),
  };
};

process.once('message', async bytes => {
  const pdf = await getDocument({data: new Uint8Array(bytes)}).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    pages.push(await readPage(await pdf.getPage(number)));
  }
  process.send(pages, () => process.disconnect());
});
