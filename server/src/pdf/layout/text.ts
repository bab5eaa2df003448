import {printableIn} from './fonts';
import type {Part, Pdf, Point} from './part';
import {styles, type TextStyle} from './theme';

/** The share of the spare width that lies left of the text. */
const alignShares = {left: 0, center: 0.5, right: 1};

/** One line of our own words, aligned on `x` and centred on `y`. Users' text goes through `text`. */
export const drawLabel = (
  pdf: Pdf,
  label: string,
  [x, y]: Point,
  {font, size, colour, align = 'left'}: TextStyle,
): void => {
  pdf.font(font, size).fillColor(colour);
  const left = x - pdf.widthOfString(label) * alignShares[align];
  pdf.text(label, left, y, {lineBreak: false, baseline: 'middle'});
};

/** Wraps at any length, within a word if it must. */
export const text =
  (content: string, style: TextStyle = styles.body): Part =>
  (job, width) => {
    const {pdf} = job;
    const {font, size, colour, align = 'left', strike} = style;
    const printed = printableIn(font, content);
    job.printsCodePoints ||= printed !== content;
    const write = (x: number, y: number, options: PDFKit.Mixins.TextOptions) =>
      pdf
        .font(font, size)
        .fillColor(colour)
        .text(printed, x, y, {...options, strike});

    // Most texts are one short line, and looking for line breaks is slow.
    const spareWidth = width - pdf.font(font, size).widthOfString(printed);
    if (spareWidth >= 0 && !printed.includes('\n')) {
      const indent = spareWidth * alignShares[align];
      return {
        height: pdf.currentLineHeight(),
        draw: (x, y) => write(x + indent, y, {lineBreak: false}),
      };
    }

    // Without a height, pdfkit would start pages of its own.
    const wrapped = {width, height: Infinity, align};
    return {
      height: pdf.heightOfString(printed, wrapped),
      draw: (x, y) => write(x, y, wrapped),
    };
  };
