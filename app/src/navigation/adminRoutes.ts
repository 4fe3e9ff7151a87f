import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DateRange } from '@storelog/domain/dateSpans';
import type { CleaningTask, Store, Unit } from '@storelog/domain/setup';
import type { RecordView } from '../screens/admin/records/recordItems';
import type { UnitHistoryParams } from './routes';

interface ChosenStores {
  storeIds: string[];
}

/** The store that a unit or task is in, or those that a new one is for. */
export type ItemPlace = { storeId: string } | ChosenStores;

/** A form is handed what it edits, and creates one when handed nothing. */
export type AdminRoutes = {
  Stores: undefined;
  Attention: undefined;
  StoreForm: { store?: Store };
  Store: { storeId: string };
  OpeningHours: { store: Store };
  ClosedDates: { store: Store };
  Units: { storeId: string };
  UnitForm: ItemPlace & { unit?: Unit };
  Tasks: { storeId: string };
  TaskForm: ItemPlace & { task?: CleaningTask };
  ChooseStores: undefined;
  ManyStores: ChosenStores;
  ManyHours: ChosenStores;
  ManyDates: ChosenStores;
  Records: { storeId: string; date?: string; view?: RecordView };
  UnitHistory: UnitHistoryParams;
  Report: { storeId: string };
  VisitDetail: { storeId: string; visitId: string };
  FindVisitor: undefined;
  Scores: undefined;
  ChainSetup: { passwordChanged: true } | undefined;
  Import: undefined;
  /** Without a store, they are the chain's. */
  Changes: { storeId?: string };
  Tablets: { storeId: string };
  Admins: undefined;
  NewAdmin: undefined;
  Password: undefined;
  Emails: undefined;
  /** Without a store, it is the chain's. */
  Export: { storeId?: string; range?: DateRange };
};

export type AdminScreenProps<Name extends keyof AdminRoutes> = NativeStackScreenProps<AdminRoutes, Name>;
