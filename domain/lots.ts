import type {Delivery} from './deliveries';
import type {IssuedDocument} from './documents';
import type {Day} from './fields';
import {type Intake, plateKey, receivedQtyOf} from './intakes';
import type {Unit} from './quantities';
import type {Stage} from './windrows';

/** What one intake put into the raw store. Its id is the intake's. */
export type RawLot = {
  id: string;
  supplierId: string;
  supplierName: string;
  materialTypeId: string | null;
  materialTypeName: string | null;
  wasteKey: string;
  description: string;
  unit: Unit;
  /** Null on a lot that was measured by volume. */
  grossT: number | null;
  tareT: number | null;
  receivedQty: number;
  remainingQty: number;
  densityTPerM3: number;
  receivedAt: Day;
  plate: string | null;
  /** The latest slip: a correction replaces it. */
  slipDocId: string;
  slipNumber: string;
  /** Its slip was voided, so it has left the store. */
  voided: boolean;
};

export type RecordedIntake = {lot: RawLot; document: IssuedDocument};

/** A windrow that took `qty` of a lot, in the lot's unit. */
export type LotUse = {
  windrowId: string;
  windrowName: string;
  stage: Stage;
  qty: number;
  batchId: string | null;
  batchCode: string | null;
};

/** A lot, and where its material went. */
export type LotTrace = RawLot & {uses: LotUse[]; deliveries: Delivery[]};

export type IntakeHints = {
  /** Most recent first. */
  recentWasteKeys: string[];
  /** The last lot that came in under the plate that was asked about. */
  lastLoad: RawLot | null;
};

/** Whether an intake may be a load that is already recorded. A missing plate rules nothing out. */
export const repeatsLot = (intake: Intake, lot: RawLot): boolean =>
  intake.id !== lot.id &&
  intake.supplierId === lot.supplierId &&
  intake.receivedAt === lot.receivedAt &&
  intake.unit === lot.unit &&
  receivedQtyOf(intake) === lot.receivedQty &&
  (!intake.plate ||
    !lot.plate ||
    plateKey(intake.plate) === plateKey(lot.plate));
