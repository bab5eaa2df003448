import {buffer} from 'node:stream/consumers';
import {setImmediate as giveWay} from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import {stack} from './layout/boxes';
import type {FlowItem, Job} from './layout/part';
import {paginate} from './layout/paginate';
import {contentWidth, page} from './layout/theme';
import {
  footer,
  fullTitle,
  type Identity,
  letterhead,
  runningHead,
} from './parts/pageFrame';
import {stampVoid, voidNotice} from './parts/voidMark';
import type {VoidMark} from './snapshots';

const emptyPdf = (identity: Identity) =>
  new PDFDocument({
    // PDF/A-1 would forbid the transparency of the VOID stamp.
    subset: 'PDF/A-2b',
    pdfVersion: '1.7',
    size: [page.width, page.height],
    autoFirstPage: false,
    // Keeps pdfkit from loading Helvetica, its default.
    font: '',
    lang: 'en-GB',
    displayTitle: true,
    info: {
      Title: fullTitle(identity),
      Author: identity.site.name,
      Creator: 'Turnwell',
      CreationDate: new Date(identity.issuedAt),
    },
  });

/** Sets a flow on A4 pages, each with its head and footer. Other requests get their turn between pages. */
export const writePdf = async (
  identity: Identity,
  flow: FlowItem[],
  voidMark?: VoidMark,
): Promise<Buffer> => {
  const pdf = emptyPdf(identity);
  const job: Job = {pdf, printsCodePoints: false};
  const notice = voidMark ? voidNotice(voidMark, identity.timeZone) : null;
  const heads = {
    first: stack([notice, letterhead(identity)], 14),
    later: stack([notice, runningHead(identity)], 14),
  };
  const pages = await paginate(job, heads, flow);

  for (const [index, blocks] of pages.entries()) {
    if (index > 0) {
      await giveWay();
    }
    pdf.addPage();
    blocks.forEach(({block, y}) => block.draw(page.margin, y));
    const pageLabel = `Page ${index + 1} of ${pages.length}`;
    const foot = footer(identity, pageLabel, job.printsCodePoints);
    foot(job, contentWidth).draw(page.margin, page.footerTop);
    if (voidMark) {
      stampVoid(pdf);
    }
  }
  pdf.end();
  return buffer(pdf);
};
