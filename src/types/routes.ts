import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Contact, ContactKind} from '../../domain/contacts';
import type {NewDelivery} from '../../domain/deliveries';
import type {LogEntry} from '../../domain/log';
import type {MaterialType} from '../../domain/materialTypes';
import type {User} from '../../domain/people';
import type {Place} from '../../domain/places';

export type TabRoutes = {
  Windrows: undefined;
  RawStore: undefined;
  CompostStore: undefined;
  More: undefined;
};

export type Routes = {
  SignIn: undefined;
  PasswordReset: {serverUrl: string; email: string};
  EnterCode: {serverUrl: string; resetFor?: string};
  SiteSetup: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;

  BuildWindrow: {placeId: string};
  WindrowDetail: {windrowId: string};
  Charts: {windrowId: string};
  SetStage: {windrowId: string};
  StrikeEntry: {entry: LogEntry};
  Warnings: undefined;

  TakeReading: {windrowId: string};
  MeasuringRound: undefined;
  AddTurn: {windrowId: string} | undefined;
  AddWater: {windrowId: string};
  Outbox: undefined;
  EditUnsent: {entryId: string};

  IntakeForm: undefined;
  CorrectIntake: {lotId: string};
  LotDetail: {lotId: string};

  Documents: undefined;
  DocumentPreview: {documentId: string; justIssued?: boolean};
  VoidDocument: {documentId: string};

  CloseWindrow: {windrowId: string};
  BatchDetail: {batchId: string};
  Declaration: {batchId: string};
  BatchRecord: {batchId: string};
  DeliveryForm: Partial<Omit<NewDelivery, 'id'>> | undefined;

  Places: undefined;
  PlaceForm: {place: Place} | undefined;
  Contacts: {kind: ContactKind};
  ContactForm: {kind: ContactKind; contact?: Contact; name?: string};
  MaterialTypes: undefined;
  MaterialTypeForm: {materialType: MaterialType} | undefined;
  Users: undefined;
  UserForm: {user: User} | undefined;
  SiteSettings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
