import type {Position} from '../../../../domain/log';
import type {Pdf, Point} from '../layout/part';
import {colours, type LineStyle} from '../layout/theme';

export type Stroke = LineStyle & {dash?: {length: number; space: number}};

export const drawLine = (pdf: Pdf, points: Point[], stroke: Stroke): void => {
  const {thickness, colour, dash} = stroke;
  pdf.save().lineWidth(thickness).lineJoin('round').strokeColor(colour);
  if (dash) {
    pdf.dash(dash.length, {space: dash.space});
  }
  points.forEach(([x, y], index) =>
    index === 0 ? pdf.moveTo(x, y) : pdf.lineTo(x, y),
  );
  pdf.stroke().restore();
};

export type Pen = Stroke & {
  markerFill: string;
  traceMarker: (pdf: Pdf, centre: Point) => void;
};

/** Line, marker and shade all differ, so the positions stay apart in black and white. */
export const pens: Record<Position, Pen> = {
  bottom: {
    colour: colours.ink,
    thickness: 0.6,
    dash: {length: 1.5, space: 1.2},
    markerFill: colours.paper,
    traceMarker: (pdf, [x, y]) => pdf.rect(x - 1.3, y - 1.3, 2.6, 2.6),
  },
  middle: {
    colour: colours.accent,
    thickness: 1.3,
    markerFill: colours.accent,
    traceMarker: (pdf, [x, y]) => pdf.circle(x, y, 1.3),
  },
  top: {
    colour: colours.muted,
    thickness: 0.5,
    markerFill: colours.hairline,
    traceMarker: (pdf, [x, y]) =>
      pdf.polygon([x, y - 2], [x + 1.8, y + 1.2], [x - 1.8, y + 1.2]),
  },
};

export const hygieneStroke: Stroke = {
  colour: colours.alert,
  thickness: 1,
  dash: {length: 7, space: 3},
};

export const drawMarkers = (pdf: Pdf, points: Point[], pen: Pen): void => {
  pdf.lineWidth(0.5).fillColor(pen.markerFill).strokeColor(pen.colour);
  for (const point of points) {
    pen.traceMarker(pdf, point);
    pdf.fillAndStroke();
  }
};
