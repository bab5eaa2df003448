import {stepLabel} from '../../../../domain/hygieneLabels';
import type {HygieneStep} from '../../../../domain/hygieneProfiles';
import {positionLabels, positions} from '../../../../domain/log';
import {row, sideBySide} from '../layout/boxes';
import type {Part} from '../layout/part';
import {text} from '../layout/text';
import {styles} from '../layout/theme';
import {
  drawLine,
  drawMarkers,
  hygieneStroke,
  type Pen,
  pens,
  type Stroke,
} from './pens';

const swatch =
  (stroke: Stroke | Pen): Part =>
  ({pdf}, width) => ({
    height: 11,
    draw: (x, top) => {
      const y = top + 5.5;
      drawLine(
        pdf,
        [
          [x, y],
          [x + width, y],
        ],
        stroke,
      );
      if ('traceMarker' in stroke) {
        drawMarkers(pdf, [[x + width / 2, y]], stroke);
      }
    },
  });

const entry = (stroke: Stroke, label: string) =>
  row(
    [{part: swatch(stroke), width: 27}, {part: text(label, styles.small)}],
    5,
  );

export const legend = (step: HygieneStep): Part =>
  sideBySide(
    sideBySide(
      ...positions.map(position =>
        entry(pens[position], positionLabels[position]),
      ),
    ),
    entry(hygieneStroke, `Hygiene step: ${stepLabel(step)}`),
  );
