import {filled, padded, row, sideBySide, stack} from '../layout/boxes';
import type {FlowItem, Part} from '../layout/part';
import {text} from '../layout/text';
import {
  colours,
  gridColumn,
  sectionGap,
  styles,
  type TextStyle,
} from '../layout/theme';

export type Fact = [label: string, value: string];

export const labelled = (label: string, part: Part): Part =>
  stack([text(label, styles.label), part], 1);

export const fact = (
  [label, value]: Fact,
  style: TextStyle = styles.body,
): Part => labelled(label, text(value, style));

export const factRow = (...facts: Fact[]): Part =>
  sideBySide(...facts.map(each => fact(each)));

const inset = 14;

/** The figure that a reader looks for first, with two lesser ones or none. */
export const keyFigure = (figure: Fact, lesser?: [Fact, Fact]): FlowItem => {
  const [second = null, third = null] =
    lesser?.map(each => fact(each, styles.lead)) ?? [];
  const figures = row([
    {part: fact(figure, styles.keyFigure)},
    {part: second, width: gridColumn},
    {part: third, width: gridColumn - inset},
  ]);
  return {
    part: filled(
      padded(figures, {top: 12, bottom: 7, sides: inset}),
      colours.tint,
    ),
    spaceAbove: sectionGap,
  };
};
