import {timeLabel} from '../../siteTime';
import {padded, row, rule, sideBySide, stack} from '../layout/boxes';
import type {Part} from '../layout/part';
import {text} from '../layout/text';
import {lines, styles} from '../layout/theme';
import type {Issue} from '../snapshots';
import {nameAndAddress} from './address';

/** What names a PDF on each of its pages. */
export type Identity = Omit<Issue, 'issuerName'> & {
  title: string;
  number: string;
};

export const fullTitle = ({title, number}: Identity): string =>
  `${title} ${number}`;

const pageHead = (left: Part, right: Part, gap: number) =>
  padded(stack([sideBySide(left, right), rule(lines.accent)], gap), {
    bottom: 16,
  });

export const letterhead = ({title, number, site}: Identity): Part =>
  pageHead(
    stack([text(title, styles.title), text(number, styles.subtitle)]),
    padded(nameAndAddress(site), {top: 7}),
    12,
  );

export const runningHead = (identity: Identity): Part =>
  pageHead(
    text(fullTitle(identity), styles.strong),
    text(identity.site.name),
    6,
  );

const codePointNote =
  'A code in square brackets that starts with U+ is the Unicode number of a character that this document’s font cannot print.';

export const footer = (
  identity: Identity,
  pageLabel: string,
  explainsCodePoints: boolean,
): Part => {
  const {timeZone, issuedAt} = identity;
  const imprint = [
    fullTitle(identity),
    timeLabel(timeZone, issuedAt),
    `Time zone ${timeZone}`,
  ].join(' · ');
  return stack(
    [
      rule(lines.hair),
      row([
        {part: text(imprint, styles.label)},
        {
          part: text(pageLabel, {...styles.label, align: 'right'}),
          width: 70,
        },
      ]),
      explainsCodePoints ? text(codePointNote, styles.label) : null,
    ],
    3,
  );
};
