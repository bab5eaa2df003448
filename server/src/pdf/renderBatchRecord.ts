import {analysisTable} from './parts/product';
import {onNewPage} from './parts/section';
import {deliveryTable, intakeTable} from './record/movements';
import {declaration, hygieneResults, overview} from './record/summary';
import {windrowChapter} from './record/windrowChapter';
import type {BatchRecord} from './snapshots';
import {writePdf} from './writePdf';

/** The auditor's report: the batch as a whole first, then a chapter for each windrow. */
export const renderBatchRecord = async (
  record: BatchRecord,
): Promise<Buffer> => {
  const {site, batch} = record;
  const identity = {
    title: 'Batch record',
    number: batch.code,
    site,
    timeZone: site.timeZone,
    issuedAt: record.madeAt,
  };
  return writePdf(identity, [
    ...overview(record),
    ...hygieneResults(record),
    declaration(batch, site.timeZone),
    ...analysisTable(batch.analysis),
    ...onNewPage(intakeTable(record.lots)),
    ...deliveryTable(record.deliveries),
    ...record.windrows.flatMap(source => windrowChapter(source, record)),
  ]);
};
