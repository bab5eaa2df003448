import type {SourceWindrow} from '../../../../domain/batches';
import {dayLabel} from '../../../../domain/days';
import type {Hygiene} from '../../../../domain/hygiene';
import {
  profileLabel,
  progressLabel,
  runEndLabel,
  verdictLabel,
} from '../../../../domain/hygieneLabels';
import {quantityLabel} from '../../../../domain/quantities';
import {temperatureChart} from '../chart/temperatureChart';
import {sideBySide, stack} from '../layout/boxes';
import type {FlowItem} from '../layout/part';
import {text} from '../layout/text';
import {styles} from '../layout/theme';
import {fact, factRow, labelled} from '../parts/facts';
import {onNewPage, section} from '../parts/section';
import type {BatchRecord} from '../snapshots';
import {countedAsOf} from './countedAsOf';
import {logTable} from './logTable';
import {compositionTable} from './movements';

const chapterHead = (source: SourceWindrow): FlowItem => ({
  part: stack(
    [
      text(`Windrow ${source.name}`, styles.subtitle),
      factRow(
        ['Place', source.placeName],
        ['Built on', dayLabel(source.builtAt)],
        ['Closed on', dayLabel(source.closedAt)],
        ['Compost produced', quantityLabel(source.qtyT, 't')],
      ),
    ],
    8,
  ),
  startsPage: true,
});

const hygieneResult = (hygiene: Hygiene, record: BatchRecord) => {
  const {met, profile, lastRunEnd} = hygiene;
  const result = stack([
    text(verdictLabel(met), met ? styles.strong : styles.alert),
    text(progressLabel(hygiene)),
    lastRunEnd && text(runEndLabel(lastRunEnd)),
  ]);
  return section('Hygiene', [
    sideBySide(
      fact(['Profile', profileLabel(profile)]),
      labelled('Result', result),
    ),
    countedAsOf(record),
  ]);
};

export const windrowChapter = (
  {windrow, log}: BatchRecord['windrows'][number],
  record: BatchRecord,
): FlowItem[] => {
  const {batch, lots} = record;
  const {timeZone} = record.site;
  // The batch holds the hygiene result as its declaration froze it.
  const source = batch.windrows.find(({id}) => id === windrow.id);
  if (!source) {
    throw new Error(`${windrow.name} is not a windrow of batch ${batch.code}`);
  }
  return [
    chapterHead(source),
    hygieneResult(source.hygiene, record),
    section('Temperature', [temperatureChart(source, log, timeZone)]),
    ...compositionTable(windrow.lines, lots),
    ...onNewPage(logTable(windrow.name, log, timeZone)),
  ];
};
