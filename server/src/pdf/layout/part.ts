export type Pdf = PDFKit.PDFDocument;

export type Point = [x: number, y: number];

/** One PDF in the making. */
export type Job = {
  pdf: Pdf;
  /** Some character is printed as its code point, which the footer then explains. */
  printsCodePoints: boolean;
};

/** A measured part. `draw` takes its top left corner. */
export type Block = {height: number; draw: (x: number, y: number) => void};

/** Anything on a page. It is measured for a width first, and drawn once its place is known. */
export type Part = (job: Job, width: number) => Block;

/** A part in a document's flow from page to page. It is never split. */
export type FlowItem = {
  part: Part;
  /** Left out at the top of a page. */
  spaceAbove?: number;
  keepWithPrevious?: boolean;
  startsPage?: boolean;
  /** Stands above the part if that comes first on a page, as a table's head does. */
  repeatedHead?: Part;
};
