import type {Part} from './part';
import {gutter, type LineStyle} from './theme';

export const sum = (lengths: number[]): number =>
  lengths.reduce((total, length) => total + length, 0);

/** One part below the other. A null takes no room. */
export const stack =
  (parts: (Part | null)[], gap = 0): Part =>
  (job, width) => {
    const blocks = parts.flatMap(part => (part ? [part(job, width)] : []));
    return {
      height: sum(blocks.map(block => block.height + gap)) - gap,
      draw: (x, top) => {
        let y = top;
        for (const block of blocks) {
          block.draw(x, y);
          y += block.height + gap;
        }
      },
    };
  };

/** Cells without a width share what the others leave. A null part leaves its cell empty. */
export type Cell = {part: Part | null; width?: number};

export const row =
  (cells: Cell[], gap = gutter): Part =>
  (job, rowWidth) => {
    const taken = sum(cells.map(({width = 0}) => width + gap)) - gap;
    const share = (rowWidth - taken) / cells.filter(cell => !cell.width).length;
    const measured = cells.map(({part, width = share}) => ({
      width,
      block: part?.(job, width),
    }));
    return {
      height: Math.max(...measured.map(({block}) => block?.height ?? 0)),
      draw: (left, y) => {
        let x = left;
        for (const {block, width} of measured) {
          block?.draw(x, y);
          x += width + gap;
        }
      },
    };
  };

/** A row of cells of one width. */
export const sideBySide = (...parts: (Part | null)[]): Part =>
  row(parts.map(part => ({part})));

type Padding = {top?: number; bottom?: number; sides?: number};

export const padded =
  (part: Part, {top = 0, bottom = 0, sides = 0}: Padding): Part =>
  (job, width) => {
    const block = part(job, width - 2 * sides);
    return {
      height: top + block.height + bottom,
      draw: (x, y) => block.draw(x + sides, y + top),
    };
  };

export const filled =
  (part: Part, colour: string): Part =>
  (job, width) => {
    const {height, draw} = part(job, width);
    return {
      height,
      draw: (x, y) => {
        job.pdf.fillColor(colour).rect(x, y, width, height).fill();
        draw(x, y);
      },
    };
  };

export const framed =
  (part: Part, {thickness, colour}: LineStyle): Part =>
  (job, width) => {
    const block = padded(part, {top: 9, bottom: 10, sides: 14})(job, width);
    return {
      height: block.height,
      draw: (x, y) => {
        job.pdf.lineWidth(thickness).strokeColor(colour);
        job.pdf.rect(x, y, width, block.height).stroke();
        block.draw(x, y);
      },
    };
  };

export const space =
  (height: number): Part =>
  () => ({height, draw: () => {}});

export const rule = ({thickness, colour}: LineStyle): Part =>
  filled(space(thickness), colour);
