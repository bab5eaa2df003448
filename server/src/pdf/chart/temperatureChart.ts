import type {SourceWindrow} from '../../../../domain/batches';
import {maxDaysWithoutReading} from '../../../../domain/hygiene';
import {type LogEntry, positions, timeOf} from '../../../../domain/log';
import {dayAtSite} from '../../siteTime';
import {stack} from '../layout/boxes';
import type {Part, Pdf, Point} from '../layout/part';
import {drawLabel, text} from '../layout/text';
import {lines, styles} from '../layout/theme';
import {type Axis, shareOf, temperatureAxis, timeAxis} from './axes';
import {legend} from './legend';
import {drawLine, drawMarkers, hygieneStroke, pens, type Stroke} from './pens';
import {type Sample, samplesOf, unbrokenStretches} from './series';

const labelsWidth = 40;
const plotHeight = 170;
const rowHeight = 12;

/** The rows of marks below the dates. */
const careRows = [
  {kind: 'turn', label: 'Turned'},
  {kind: 'water', label: 'Watered'},
];

const caption = text(
  `Entries that were struck out are not shown. A line breaks where more than ${maxDaysWithoutReading} days have no reading.`,
  styles.label,
);

/** The plotting area at its place on a page. */
type Plot = {
  pdf: Pdf;
  left: number;
  right: number;
  top: number;
  bottom: number;
  xOf: (time: number) => number;
  yOf: (tempC: number) => number;
};

const drawLevel = ({pdf, left, right}: Plot, y: number, stroke: Stroke) =>
  drawLine(
    pdf,
    [
      [left, y],
      [right, y],
    ],
    stroke,
  );

const drawLabelledLevel = (plot: Plot, y: number, label: string) => {
  drawLevel(plot, y, lines.hair);
  drawLabel(plot.pdf, label, [plot.left - 6, y], {
    ...styles.label,
    align: 'right',
  });
};

const drawGrid = (plot: Plot, time: Axis, temperature: Axis) => {
  const {pdf, top, bottom} = plot;
  for (const {value, label} of temperature.ticks) {
    drawLabelledLevel(plot, plot.yOf(value), label);
  }
  for (const {value, label} of time.ticks) {
    const x = plot.xOf(value);
    drawLine(
      pdf,
      [
        [x, top],
        [x, bottom + 4],
      ],
      lines.hair,
    );
    drawLabel(pdf, label, [x, bottom + 10], {...styles.label, align: 'center'});
  }
};

const drawSeries = ({pdf, xOf, yOf}: Plot, samples: Sample[]) => {
  const pointOf = ({time, tempC}: Sample): Point => [xOf(time), yOf(tempC)];
  for (const position of positions) {
    const series = samples.filter(sample => sample.position === position);
    for (const stretch of unbrokenStretches(series)) {
      drawLine(pdf, stretch.map(pointOf), pens[position]);
    }
    drawMarkers(pdf, series.map(pointOf), pens[position]);
  }
};

const drawCare = (plot: Plot, entries: LogEntry[]) => {
  for (const [index, {kind, label}] of careRows.entries()) {
    const y = plot.bottom + (index + 2) * rowHeight;
    drawLabelledLevel(plot, y, label);
    for (const entry of entries.filter(each => each.kind === kind)) {
      const x = plot.xOf(Date.parse(timeOf(entry)));
      drawLine(
        plot.pdf,
        [
          [x, y - 3],
          [x, y + 3],
        ],
        lines.firm,
      );
    }
  }
};

/** The windrow's life, widened to take in any entry dated outside it. */
const lifeAxis = (
  {builtAt, closedAt}: SourceWindrow,
  entries: LogEntry[],
  timeZone: string,
) => {
  const outerDays = [...entries.slice(0, 1), ...entries.slice(-1)].map(entry =>
    dayAtSite(timeZone, timeOf(entry)),
  );
  const days = [builtAt, closedAt, ...outerDays].sort();
  return timeAxis(days[0] ?? builtAt, days.at(-1) ?? closedAt, timeZone);
};

/** Temperatures, turns and watering over time, without what was struck out. */
export const temperatureChart =
  (windrow: SourceWindrow, log: LogEntry[], timeZone: string): Part =>
  (job, width) => {
    const samples = samplesOf(log, timeZone);
    if (samples.length === 0) {
      return text('There are no readings to chart.')(job, width);
    }
    const {step} = windrow.hygiene;
    const entries = log.filter(entry => !entry.struck);
    const time = lifeAxis(windrow, entries, timeZone);
    const temperature = temperatureAxis(
      [step, ...samples].map(({tempC}) => tempC),
    );

    const draw = (x: number, top: number) => {
      const left = x + labelsWidth;
      const right = x + width;
      const bottom = top + plotHeight;
      const plot: Plot = {
        pdf: job.pdf,
        left,
        right,
        top,
        bottom,
        xOf: value => left + shareOf(time, value) * (right - left),
        yOf: value => bottom - shareOf(temperature, value) * plotHeight,
      };
      drawGrid(plot, time, temperature);
      drawLevel(plot, plot.yOf(step.tempC), hygieneStroke);
      drawSeries(plot, samples);
      drawCare(plot, entries);
    };
    const height = plotHeight + (careRows.length + 1.5) * rowHeight;
    const graph: Part = () => ({height, draw});
    return stack([legend(step), graph, caption], 10)(job, width);
  };
