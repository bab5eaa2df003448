import {padded, rule, stack} from '../layout/boxes';
import type {FlowItem, Part} from '../layout/part';
import {text} from '../layout/text';
import {lines, styles} from '../layout/theme';

export const heading = (title: string): Part =>
  stack([text(title, styles.heading), rule(lines.firm)], 3);

/** The start of a section, which never stands alone at the foot of a page. */
export const opening = (part: Part): FlowItem => ({
  part,
  spaceAbove: 18,
  keepWithNext: true,
});

export const section = (title: string, parts: (Part | null)[]): FlowItem[] => [
  opening(heading(title)),
  {part: padded(stack(parts, 10), {top: 8})},
];
