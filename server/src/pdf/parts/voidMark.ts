import {timeLabel} from '../../siteTime';
import {framed, row, stack} from '../layout/boxes';
import type {Part, Pdf, Point} from '../layout/part';
import {drawLabel, text} from '../layout/text';
import {colours, lines, page, styles} from '../layout/theme';
import type {VoidMark} from '../snapshots';

export const voidNotice = (
  {at, userName, reason, replacedByNumber}: VoidMark,
  timeZone: string,
): Part => {
  const word = text('VOID', {...styles.title, colour: colours.alert});
  const details = stack(
    [
      text(
        `Voided by ${userName} on ${timeLabel(timeZone, at)}`,
        styles.strong,
      ),
      text(`Reason: ${reason}`),
      replacedByNumber
        ? text(`Replaced by ${replacedByNumber}`, styles.strong)
        : null,
    ],
    2,
  );
  return framed(row([{part: word, width: 66}, {part: details}]), lines.alert);
};

/** Across the whole page, and faint enough to read through. */
export const stampVoid = (pdf: Pdf): void => {
  const centre: Point = [page.width / 2, page.height / 2];
  pdf.save().rotate(-35, {origin: centre}).fillOpacity(0.15);
  drawLabel(pdf, 'VOID', centre, {...styles.alert, size: 200, align: 'center'});
  pdf.restore();
};
