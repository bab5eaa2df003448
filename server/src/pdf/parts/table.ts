import {padded, row, rule, stack} from '../layout/boxes';
import type {FlowItem, Part} from '../layout/part';
import {text} from '../layout/text';
import {lines, sectionGap, styles, type TextStyle} from '../layout/theme';
import {heading, section} from './section';

type Listing<Item> = {
  title: string;
  items: Item[];
  /** Stands in place of a table without items. */
  whenEmpty?: string;
};

const ruled = (part: Part) =>
  stack([padded(part, {top: 2.5, bottom: 2.5}), rule(lines.hair)]);

/** A section of rows in any layout. Each page that it runs on to repeats its title and head. */
export const ruledRows = <Item>({
  title,
  items,
  whenEmpty = 'None.',
  head,
  rowOf,
}: Listing<Item> & {head: Part; rowOf: (item: Item) => Part}): FlowItem[] => {
  if (items.length === 0) {
    return [section(title, [text(whenEmpty)])];
  }
  const headUnder = (words: string) => stack([heading(words), ruled(head)], 2);
  const repeatedHead = headUnder(`${title}, continued`);
  const rows = items.map((item, index): FlowItem => ({
    // Made only when it is measured, so that a long table is made page by page.
    part: (job, width) => ruled(rowOf(item))(job, width),
    keepWithPrevious: index === 0,
    repeatedHead,
  }));
  return [{part: headUnder(title), spaceAbove: sectionGap}, ...rows];
};

export type Column<Item> = {
  title: string;
  value: (item: Item) => string;
  /** Columns without a width share what the others leave. */
  width?: number;
  align?: TextStyle['align'];
  style?: TextStyle;
  /** What sets one item's cell apart from the column's style. */
  emphasis?: (item: Item) => Partial<TextStyle>;
};

export const table = <Item>({
  columns,
  ...listing
}: Listing<Item> & {columns: Column<Item>[]}): FlowItem[] => {
  const across = (partOf: (column: Column<Item>) => Part) =>
    row(
      columns.map(column => ({part: partOf(column), width: column.width})),
      10,
    );
  return ruledRows({
    ...listing,
    head: across(({title, align}) => text(title, {...styles.label, align})),
    rowOf: item =>
      across(({value, align, style = styles.cell, emphasis}) =>
        text(value(item), {...style, align, ...emphasis?.(item)}),
      ),
  });
};
