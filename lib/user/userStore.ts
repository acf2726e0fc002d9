import type { KindName, UserData, UserRecord } from './userData';

export interface RecordAddress {
  kind: KindName;
  key: string;
}

/** Inserts a record, or replaces the one with the same key. */
export type PutChange<Name extends KindName = KindName> = {
  [Kind in Name]: { type: 'put'; kind: Kind; record: UserRecord<Kind> };
}[Name];

export type UserChange = PutChange | ({ type: 'delete' } & RecordAddress);

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface UserStore {
  load(): Promise<UserData>;
  /** Stores all of `changes` or, if it rejects, none. Calls take effect in call order. */
  apply(changes: readonly UserChange[], onProgress?: ProgressListener): Promise<void>;
}

/** `missing` is a database that held data at an earlier launch, and is empty or absent. */
export type DatabaseFault = 'corrupt' | 'newer' | 'missing';

export class UserDatabaseError extends Error {
  constructor(readonly fault: DatabaseFault) {
    super(`The user database is unusable; fault: ${fault}`);
  }
}

export interface OpenedUserStore {
  store: UserStore;
  /** The store's content when it was opened. */
  initialData: UserData;
  /** Rows that fail validation. They stay in the database, and are not in `initialData`. */
  invalidRecords: RecordAddress[];
  /** The fault of the database that `store` stands in for. That file is never written to. */
  bypassedFault: Exclude<DatabaseFault, 'missing'> | null;
  /** How much of a corrupt database was copied into `store` during this call. */
  salvage: 'complete' | 'partial' | null;
}

export interface OpenOptions {
  /** The user has agreed to continue without the data that cannot be read. */
  isLossAccepted: boolean;
  /** Tests for evidence of an earlier launch, outside the user's data. */
  hasEarlierInstall(): Promise<boolean>;
}

/** Rejects with `UserDatabaseError` if continuing would leave data behind without consent. */
export type OpenUserStore = (options: OpenOptions) => Promise<OpenedUserStore>;
