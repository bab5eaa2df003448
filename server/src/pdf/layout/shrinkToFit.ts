import type {Part} from './part';

/**
 * Sets a part smaller, at the same width, if it is taller than `maxHeight`.
 * A long text printed as code points would otherwise run off the page.
 */
export const shrinkToFit =
  (part: Part, maxHeight: number): Part =>
  (job, width) => {
    let scale = 1;
    let block = part(job, width);
    while (block.height * scale > maxHeight) {
      scale *= 0.9;
      block = part(job, width / scale);
    }
    return {
      height: block.height * scale,
      draw: (x, y) => {
        job.pdf.save().scale(scale, scale, {origin: [x, y]});
        block.draw(x, y);
        job.pdf.restore();
      },
    };
  };
