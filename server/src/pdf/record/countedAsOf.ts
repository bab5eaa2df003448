import {timeLabel} from '../../siteTime';
import type {Part} from '../layout/part';
import {text} from '../layout/text';
import {styles} from '../layout/theme';
import type {BatchRecord} from '../snapshots';

/** A phone that was without signal can add to a log after the declaration has fixed its hygiene result. */
export const countedAsOf = ({batch, madeAt, site}: BatchRecord): Part => {
  const counted = `Counted on ${timeLabel(site.timeZone, batch.declaredAt ?? madeAt)}`;
  return text(
    batch.declaredAt
      ? `${counted}, when the batch was declared. Any entry that arrived later stands in the log and the chart, but is not counted.`
      : `${counted}, when this report was made. The result may change until the batch is declared.`,
    styles.cell,
  );
};
