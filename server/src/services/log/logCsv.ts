import {type Options, stringify} from 'csv-stringify/sync';
import {type DecimalMark, type LogEntry, timeOf} from '../../../../domain/log';
import {atSite, dayAtSite} from '../../siteTime';
import type {SiteContext} from '../context';
import type {NamedFile} from '../documents/archive';
import {getWindrowName} from '../windrows/windrowRows';
import {wholeLog} from './entries';

const columns = {
  day: 'Date',
  time: 'Time',
  kind: 'Entry',
  position: 'Position',
  tempC: 'Temperature (°C)',
  co2Pct: 'CO2 (%)',
  o2Pct: 'O2 (%)',
  ch4Pct: 'CH4 (%)',
  litres: 'Water (litres)',
  source: 'Source',
  probeId: 'Probe',
  machine: 'Machine',
  note: 'Note',
  userName: 'By',
  'struck.userName': 'Struck out by',
  'struck.reason': 'Struck out because',
};

// A spreadsheet that writes 64,2 also expects semicolons between cells.
const dialects: Record<DecimalMark, Options> = {
  point: {},
  comma: {
    delimiter: ';',
    cast: {
      number: value => ({
        value: String(value).replace('.', ','),
        // In quotes, a number may be imported as text.
        quoted_match: null,
      }),
    },
  },
};

/** A row for each position of a reading set, and one for a care action. */
const rowsOf = (entry: LogEntry, timeZone: string): object[] => {
  const row = {
    ...entry,
    day: dayAtSite(timeZone, timeOf(entry)),
    time: atSite(timeZone, timeOf(entry), 'HH:mm'),
  };
  return entry.kind === 'reading'
    ? entry.readings.map(reading => ({...row, ...reading}))
    : [row];
};

export const getLogCsv = async (
  context: SiteContext,
  windrowId: string,
  decimal: DecimalMark,
): Promise<NamedFile> => {
  const name = await getWindrowName(context, windrowId);
  const log = await wholeLog(context, windrowId);
  const rows = log.flatMap(entry => rowsOf(entry, context.site.timeZone));
  return {
    name: `${name}-log.csv`,
    content: stringify(rows, {
      ...dialects[decimal],
      columns,
      header: true,
      bom: true,
      record_delimiter: 'windows',
      escape_formulas: true,
      // Keeps a note in its cell whichever separator the spreadsheet assumes.
      quoted_match: /[,;]/,
    }),
  };
};
