import {eq} from 'drizzle-orm';
import {
  type Correction,
  type Intake,
  plateKey,
  receivedQtyOf,
} from '../../../../domain/intakes';
import type {RecordedIntake} from '../../../../domain/lots';
import {correctionConflict, remainingAfter} from '../../../../domain/lotStock';
import {defaultDensityTPerM3} from '../../../../domain/materialTypes';
import {documents} from '../../db/schema/documents';
import {lots} from '../../db/schema/rawStore';
import type {IntakeSlip, Party} from '../../pdf/snapshots';
import {refusal} from '../../refusals';
import {type SiteContext, todayAtSite} from '../context';
import {getDocument} from '../documents/archive';
import {
  beginIssue,
  catalogueEntryOf,
  fileDocument,
  partyOf,
  takeNumber,
  transactIssuing,
} from '../documents/issuing';
import {markVoid} from '../documents/voidMarks';
import {type Saved, saveOnce} from '../saveOnce';
import {getContact} from '../site/contacts';
import {getMaterialType} from '../site/materialTypes';
import {getLot} from './lots';
import {lockLot} from './stock';

/** What both the lot and its slip say of the load. */
const loadOf = (intake: Intake) => ({
  description: intake.description,
  unit: intake.unit,
  grossT: intake.unit === 't' ? intake.grossT : null,
  tareT: intake.unit === 't' ? intake.tareT : null,
  receivedAt: intake.receivedAt,
  plate: intake.plate,
});

/** Checks an intake against the site's records, and gives its supplier and its lot's values. */
const resolveIntake = async (
  tx: SiteContext,
  intake: Intake,
  usualDensity: number,
) => {
  const {supplierId, materialTypeId, wasteKey, plate} = intake;
  const supplier = await getContact(tx, 'supplier', supplierId);
  const material = materialTypeId
    ? await getMaterialType(tx, materialTypeId)
    : null;
  const today = todayAtSite(tx);
  if (intake.receivedAt > today) {
    throw refusal.dayTooLate(today, 'receivedAt');
  }
  const values = {
    ...loadOf(intake),
    supplierId,
    materialTypeId,
    wasteKey,
    receivedQty: receivedQtyOf(intake),
    densityTPerM3:
      intake.densityTPerM3 ?? material?.densityTPerM3 ?? usualDensity,
    plateKey: plate && plateKey(plate),
    slipDocId: intake.id,
  };
  return {supplier, values};
};

const numberedSlip = async (
  tx: SiteContext,
  intake: Intake,
  supplier: Party,
): Promise<IntakeSlip> => {
  const issue = await beginIssue(tx);
  return {
    ...issue,
    ...loadOf(intake),
    type: 'intakeSlip',
    number: await takeNumber(tx, issue, 'intakeSlip'),
    party: partyOf(supplier),
    wasteKey: catalogueEntryOf(intake.wasteKey),
    qty: receivedQtyOf(intake),
    replaces: null,
  };
};

/** Runs `writeLot` and files the slip that it gives, under the request's id. */
const saveWithSlip = (
  context: SiteContext,
  lotId: string,
  intake: Intake,
  writeLot: (tx: SiteContext) => Promise<IntakeSlip>,
): Promise<Saved<RecordedIntake>> => {
  const load = async () => {
    const document = await getDocument(context, intake.id);
    if (!document.lotId) {
      throw refusal.alreadySaved(document.number);
    }
    return {lot: await getLot(context, document.lotId), document};
  };
  return saveOnce(context, {
    table: documents,
    request: {...intake, lotId},
    save: async fingerprint => {
      await transactIssuing(context, async tx => {
        const slip = await writeLot(tx);
        await fileDocument(tx, {id: intake.id, lotId, fingerprint}, slip);
      });
      return load();
    },
    load,
    nameOf: ({document}) => document.number,
  });
};

export const recordIntake = (context: SiteContext, intake: Intake) =>
  saveWithSlip(context, intake.id, intake, async tx => {
    const {supplier, values} = await resolveIntake(
      tx,
      intake,
      defaultDensityTPerM3,
    );
    await tx.db.insert(lots).values({
      ...values,
      id: intake.id,
      siteId: tx.site.id,
      remainingQty: values.receivedQty,
    });
    return numberedSlip(tx, intake, supplier);
  });

/** Voids the lot's slip and issues a new number for the same lot, each naming the other. */
export const correctIntake = (
  context: SiteContext,
  lotId: string,
  correction: Correction,
) =>
  saveWithSlip(context, lotId, correction, async tx => {
    const lot = await lockLot(tx, lotId);
    const oldSlip = await getDocument(tx, lot.slipDocId);
    if (lot.voided) {
      throw refusal.alreadyVoided(oldSlip.number);
    }
    const {supplier, values} = await resolveIntake(
      tx,
      correction,
      lot.densityTPerM3,
    );
    const conflict = correctionConflict(correction, lot);
    if (conflict) {
      throw refusal.correctionConflict(conflict);
    }
    await tx.db
      .update(lots)
      .set({...values, remainingQty: remainingAfter(correction, lot)})
      .where(eq(lots.id, lotId));

    const {reason} = correction;
    const slip = await numberedSlip(tx, correction, supplier);
    await markVoid(tx, oldSlip.id, reason, slip.number);
    return {...slip, replaces: {number: oldSlip.number, reason}};
  });
