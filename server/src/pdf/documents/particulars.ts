import {timeLabel} from '../../siteTime';
import {sideBySide, stack} from '../layout/boxes';
import type {FlowItem} from '../layout/part';
import {nameAndAddress} from '../parts/address';
import {type Fact, factRow, labelled} from '../parts/facts';
import type {Snapshot} from '../snapshots';

/** Who the document is for, beside two facts of its own and who issued it when. */
export const particulars = (
  {party, timeZone, issuedAt, issuerName}: Snapshot,
  partyRole: string,
  facts: [Fact, Fact],
): FlowItem => {
  const issue = factRow(
    ['Issued on', timeLabel(timeZone, issuedAt)],
    ['Issued by', issuerName],
  );
  return {
    part: sideBySide(
      labelled(partyRole, nameAndAddress(party)),
      stack([factRow(...facts), issue], 10),
    ),
  };
};
