import type {Analysis, Batch} from '../../../domain/batches';
import type {Delivery} from '../../../domain/deliveries';
import type {Voiding} from '../../../domain/documents';
import type {Day, Instant} from '../../../domain/fields';
import type {HygieneProfile} from '../../../domain/hygieneProfiles';
import type {LogEntry} from '../../../domain/log';
import type {RawLot} from '../../../domain/lots';
import type {Unit} from '../../../domain/quantities';
import type {Site} from '../../../domain/site';
import type {WasteKey} from '../../../domain/wasteCatalogue';
import type {Windrow} from '../../../domain/windrows';

// A snapshot holds all that its document prints. It is stored for good and is
// rendered again when the document is voided, so a new field must be optional.

export type Party = {name: string; addressText: string};

export type Issue = {
  issuedAt: Instant;
  timeZone: string;
  issuerName: string;
  site: Party;
};

type Numbered = Issue & {
  number: string;
  /** The supplier of an intake, or the customer of a delivery. */
  party: Party;
  qty: number;
  unit: Unit;
};

export type IntakeSlip = Numbered & {
  type: 'intakeSlip';
  wasteKey: WasteKey;
  description: string;
  receivedAt: Day;
  plate: string | null;
  grossT: number | null;
  tareT: number | null;
  replaces: {number: string; reason: string} | null;
};

type Product = {batchCode: string; qualityClass: string; grainMm: string};

export type DeliverySlip = Numbered &
  Product & {type: 'deliverySlip'; deliveredAt: Day; sheetNumber: string};

export type DataSheet = Numbered &
  Product & {
    type: 'dataSheet';
    slipNumber: string;
    analysis: Analysis;
    inputs: WasteKey[];
    hygiene: {
      confirmedBy: string;
      confirmedAt: Instant;
      /** Null unless the records of every source windrow meet the profile. */
      profileMet: HygieneProfile | null;
    };
  };

export type Snapshot = IntakeSlip | DeliverySlip | DataSheet;

export type VoidMark = Voiding & {replacedByNumber: string | null};

/** A dated report: never numbered and never stored. */
export type BatchRecord = {
  site: Site;
  madeAt: Instant;
  madeByName: string;
  batch: Batch;
  /** Every lot that went into the windrows. */
  lots: RawLot[];
  /** Each log is whole, oldest first, struck entries included. */
  windrows: {windrow: Windrow; log: LogEntry[]}[];
  deliveries: Delivery[];
};
