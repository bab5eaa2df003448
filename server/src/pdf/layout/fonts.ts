import {readFileSync} from 'node:fs';
import {create, type Font, type GlyphRun} from 'fontkit';
import {LRUCache} from 'lru-cache';

// pdfkit takes a font that fontkit has parsed, which its typings leave out.
declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      font(parsed: Font, size: number): this;
    }
  }
}

const maxRememberedCharacters = 20_000;

/**
 * Shaping words is half the work of a slip, and most of them are the same on
 * every slip, but pdfkit remembers them for one document only. It scales each
 * run in place to 1000 units an em, which leaves those of Noto Sans as they are.
 */
const rememberShapedWords = (font: Font) => {
  const shape = font.layout.bind(font);
  const shapedWords = new LRUCache<string, GlyphRun>({
    maxSize: maxRememberedCharacters,
    sizeCalculation: (_, word) => word.length,
    memoMethod: word => shape(word),
  });
  // The word is the whole key, since no text here asks for OpenType features.
  font.layout = (word: string) => shapedWords.memo(word);
};

const notoSans = (weight: string): Font => {
  const file = require.resolve(
    `@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`,
  );
  const font = create(readFileSync(file));
  if ('fonts' in font) {
    throw new Error(`${file} is a collection, not one font`);
  }
  rememberShapedWords(font);
  return font;
};

/** Parsing takes far longer than rendering a slip, so all documents share these. */
export const fonts = {
  regular: notoSans('400Regular'),
  bold: notoSans('600SemiBold'),
};

const codePointLabel = (codePoint: number) =>
  `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;

/** Puts its code point in place of each character that the font lacks. */
export const printableIn = (font: Font, text: string): string =>
  text.replace(/[^\n -~]/gu, character => {
    const codePoint = character.codePointAt(0) ?? 0;
    return font.hasGlyphForCodePoint(codePoint)
      ? character
      : codePointLabel(codePoint);
  });
