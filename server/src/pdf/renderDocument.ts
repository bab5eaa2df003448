import {documentTypeLabels} from '../../../domain/documents';
import {dataSheet} from './documents/dataSheet';
import {deliverySlip} from './documents/deliverySlip';
import {intakeSlip} from './documents/intakeSlip';
import type {FlowItem} from './layout/part';
import type {Snapshot, VoidMark} from './snapshots';
import {writePdf} from './writePdf';

const flowOf = (snapshot: Snapshot): FlowItem[] => {
  switch (snapshot.type) {
    case 'intakeSlip':
      return intakeSlip(snapshot);
    case 'deliverySlip':
      return deliverySlip(snapshot);
    case 'dataSheet':
      return dataSheet(snapshot);
  }
};

/** A numbered document as PDF/A or, with a void mark, its copy marked VOID. */
export const renderDocument = async (
  snapshot: Snapshot,
  voidMark?: VoidMark,
): Promise<Buffer> => {
  const title = documentTypeLabels[snapshot.type];
  return writePdf({...snapshot, title}, flowOf(snapshot), voidMark);
};
