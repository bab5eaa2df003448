import {rule, stack} from '../layout/boxes';
import type {FlowItem, Part} from '../layout/part';
import {text} from '../layout/text';
import {lines, sectionGap, styles} from '../layout/theme';

export const heading = (title: string): Part =>
  stack([text(title, styles.heading), rule(lines.firm)], 3);

export const section = (title: string, parts: (Part | null)[]): FlowItem => ({
  part: stack([heading(title), ...parts], 9),
  spaceAbove: sectionGap,
});

export const onNewPage = (flow: FlowItem[]): FlowItem[] =>
  flow.map((item, index) => (index === 0 ? {...item, startsPage: true} : item));
