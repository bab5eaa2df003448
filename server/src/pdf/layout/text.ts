import {printableIn} from './fonts';
import type {Part, Pdf, Point} from './part';
import {styles, type TextStyle} from './theme';

const shareLeftOfAnchor = {left: 0, center: 0.5, right: 1};

/** One line of our own words, aligned on `x` and centred on `y`. Users' text goes through `text`. */
export const drawLabel = (
  pdf: Pdf,
  label: string,
  [x, y]: Point,
  {font, size, colour, align = 'left'}: TextStyle,
): void => {
  pdf.font(font, size).fillColor(colour);
  const left = x - pdf.widthOfString(label) * shareLeftOfAnchor[align];
  pdf.text(label, left, y, {lineBreak: false, baseline: 'middle'});
};

/** Wraps at any length, within a word if it must. */
export const text =
  (content: string, style: TextStyle = styles.body): Part =>
  (job, width) => {
    const {pdf} = job;
    const {font, size, colour, align, strike} = style;
    const printed = printableIn(font, content);
    job.printsCodePoints ||= printed !== content;
    // Without a height, pdfkit would start pages of its own.
    const options = {width, height: Infinity, align, strike};
    return {
      height: pdf.font(font, size).heightOfString(printed, options),
      draw: (x, y) =>
        pdf.font(font, size).fillColor(colour).text(printed, x, y, options),
    };
  };
