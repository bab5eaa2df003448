import pLimit from 'p-limit';
import {renderBatchRecord} from '../../pdf/renderBatchRecord';
import type {BatchRecord} from '../../pdf/snapshots';
import type {SiteContext} from '../context';
import type {NamedFile} from '../documents/archive';
import {wholeLog} from '../log/entries';
import {getLots} from '../rawStore/lots';
import {windrowsOfBatch} from '../windrows/windrows';
import {getBatch} from './batches';
import {deliveriesOf} from './deliveries';

// A record can run to many pages. One at a time leaves room for other requests.
const oneAtATime = pLimit(1);

const gatherRecord = async (
  context: SiteContext,
  batchId: string,
): Promise<BatchRecord> => {
  const batch = await getBatch(context, batchId);
  const windrows = [];
  for (const windrow of await windrowsOfBatch(context, batchId)) {
    windrows.push({windrow, log: await wholeLog(context, windrow.id)});
  }
  const lines = windrows.flatMap(({windrow}) => windrow.lines);
  return {
    site: context.site,
    madeAt: context.now().toISOString(),
    madeByName: context.user.name,
    batch,
    lots: await getLots(
      context,
      lines.map(line => line.rawLotId),
    ),
    windrows,
    deliveries: await deliveriesOf(context, [batchId]),
  };
};

export const getBatchRecord = (
  context: SiteContext,
  batchId: string,
): Promise<NamedFile> =>
  oneAtATime(async () => {
    const record = await gatherRecord(context, batchId);
    return {
      name: `Batch-record-${record.batch.code}.pdf`,
      content: await renderBatchRecord(record),
    };
  });
