import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {format} from 'date-fns/format';
import type {EChartsOption, LineSeriesOption} from 'echarts';
import type {Position} from '../../../../domain/log';
import type {Palette} from '../../../theme/palettes';
import type {Line, Period} from './chartData';

export type Plot = {
  lines: Line[];
  period: Period;
  startsAtZero: boolean;
  thresholdC?: number;
};

/** Tells the lines apart for someone who cannot tell their colours apart. */
export const symbols = {
  bottom: 'rect',
  middle: 'circle',
  top: 'diamond',
} as const satisfies Record<Position, string>;

const mostPointsForLargeSymbols = 20;
const mostDayLabels = 5;

// echarts would start counting anew on the first of a month, and leave uneven gaps.
const labelledDays = (period: Period): number[] => {
  const days = eachDayOfInterval(period).map(day => day.getTime());
  const step = Math.ceil(days.length / mostDayLabels);
  return days.filter((_day, index) => index % step === 0);
};

const positionSeries = (
  {position, points}: Line,
  palette: Palette,
): LineSeriesOption => ({
  type: 'line',
  data: points,
  color: palette[position],
  symbol: symbols[position],
  symbolSize: points.length > mostPointsForLargeSymbols ? 5 : 8,
});

// As a series, and not a mark line, it stretches the axes until it is in view.
const thresholdSeries = (
  thresholdC: number,
  {start, end}: Period,
  palette: Palette,
): LineSeriesOption => ({
  type: 'line',
  data: [start, end].map(time => [time, thresholdC]),
  color: palette.errorText,
  symbol: 'none',
  lineStyle: {type: 'dashed'},
});

export const chartOption = (
  {lines, period, startsAtZero, thresholdC}: Plot,
  palette: Palette,
): EChartsOption => {
  const axisLabel = {color: palette.secondaryText, fontSize: 12};
  const days = labelledDays(period);
  const series = lines.map(line => positionSeries(line, palette));
  return {
    animation: false,
    grid: {top: 10, right: 10, bottom: 24, left: 30},
    xAxis: {
      type: 'time',
      min: ({min}) => Math.min(min, period.start),
      max: ({max}) => Math.max(max, period.end),
      axisTick: {customValues: days},
      axisLine: {onZero: false, lineStyle: {color: palette.fieldLine}},
      axisLabel: {
        ...axisLabel,
        customValues: days,
        formatter: time => format(time, 'd MMM'),
      },
    },
    yAxis: {
      type: 'value',
      scale: !startsAtZero,
      axisLabel,
      splitLine: {lineStyle: {color: palette.border}},
    },
    series:
      thresholdC === undefined
        ? series
        : [thresholdSeries(thresholdC, period, palette), ...series],
  };
};
