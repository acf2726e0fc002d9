export type Resolution = 'keep-both' | 'replace' | 'skip';

/** Returns the key that the file's record `key` of `kind` has on the device after the merge. */
export type GetDeviceKey = (kind: string, key: string) => string;

export interface MergeContext {
  /** Returns the user's choice for the incoming record `key`, or undefined if there is none. */
  getResolution(key: string): Resolution | undefined;
  getDeviceKey: GetDeviceKey;
  createId(): string;
}

/** What a merge does with one record of a file. */
export interface MergeOutcome<T> {
  incoming: T;
  /** The record to write, if any. */
  stored?: T;
  /** Set if the device holds another version of the record. */
  conflict?: { current: T; resolution: Resolution };
  /** The key of the device's record that stands for `incoming`, if it can differ from its own. */
  deviceKey?: string;
  /** True for a write that is too minor to tell the user of. */
  isUnlisted?: boolean;
}

/** Plans the merge of one kind's records. No rule deletes a record or compares timestamps. */
export type MergeRule<T> = (
  currentRecords: readonly T[],
  incomingRecords: readonly T[],
  context: MergeContext
) => MergeOutcome<T>[];
