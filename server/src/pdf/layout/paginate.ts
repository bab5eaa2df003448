import {setImmediate as giveWay} from 'node:timers/promises';
import {sum} from './boxes';
import type {Block, FlowItem, Job, Part} from './part';
import {shrinkToFit} from './shrinkToFit';
import {contentWidth, page} from './theme';

export type PlacedBlock = {block: Block; y: number};

type PageHeads = {first: Part; later: Part};

const flowBottom = page.footerTop - 12;

/** A page holds a head and a part of this height, plus a table's head or the signatures. */
const maxPartHeight = 285;

/** Splits the flow wherever a page may end. */
const unbreakableRuns = (flow: FlowItem[]): FlowItem[][] => {
  const runs: FlowItem[][] = [];
  for (const item of flow) {
    const run = runs.at(-1);
    if (run && item.keepWithPrevious) {
      run.push(item);
    } else {
      runs.push([item]);
    }
  }
  return runs;
};

/** Measures the flow and shares it out over pages. Other requests get their turn after each page. */
export const paginate = async (
  job: Job,
  heads: PageHeads,
  flow: FlowItem[],
): Promise<PlacedBlock[][]> => {
  const pages: PlacedBlock[][] = [];
  let y = 0;

  const measure = (part: Part) =>
    shrinkToFit(part, maxPartHeight)(job, contentWidth);
  const place = (block: Block, spaceAbove = 0) => {
    pages.at(-1)?.push({block, y: y + spaceAbove});
    y += spaceAbove + block.height;
  };
  const startPage = (head: Part, repeatedHead?: Part) => {
    pages.push([]);
    y = page.margin;
    place(measure(head));
    if (repeatedHead) {
      place(measure(repeatedHead));
    }
  };

  startPage(heads.first);
  for (const run of unbreakableRuns(flow)) {
    const items = run.map(item => ({
      spaceAbove: 0,
      ...item,
      block: measure(item.part),
    }));
    const [first] = items;
    const height = sum(items.map(item => item.spaceAbove + item.block.height));
    if (first && (first.startsPage || y + height > flowBottom)) {
      await giveWay();
      startPage(heads.later, first.repeatedHead);
      first.spaceAbove = 0;
    }
    items.forEach(item => place(item.block, item.spaceAbove));
  }
  return pages;
};
