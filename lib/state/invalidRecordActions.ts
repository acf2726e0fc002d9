import { yieldToEventLoop } from '@/lib/scheduling/yieldToEventLoop';
import { applyChanges } from '@/lib/user/applyChanges';
import { describeInvalidRecords } from '@/lib/user/describeInvalidRecords';
import { splitIntoBatches } from '@/lib/user/splitIntoBatches';
import {
  KIND_NAMES,
  RECORD_KINDS,
  type KindName,
  type UserData,
  type UserRecord,
} from '@/lib/user/userData';
import type { OpenedUserStore, RecordAddress } from '@/lib/user/userStore';

import { selectUser, useServicesStore } from './services';
import { showToast } from './toastStore';
import { commitChanges, useUserDataStore } from './userDataStore';

function hasRecord<Name extends KindName>(data: UserData, kind: Name, key: string): boolean {
  return data[kind].some((record) => RECORD_KINDS[kind].getKey(record) === key);
}

/** Lists the rows that were invalid at launch, less those that a valid record has replaced. */
export function listInvalidRecords(
  { invalidRecords }: OpenedUserStore,
  data: UserData
): RecordAddress[] {
  return invalidRecords.filter(({ kind, key }) => !hasRecord(data, kind, key));
}

export async function deleteInvalidRecords(): Promise<void> {
  const user = selectUser(useServicesStore.getState());
  const addresses = listInvalidRecords(user, useUserDataStore.getState());
  await commitChanges(addresses.map((address) => ({ type: 'delete', ...address })));
  useServicesStore.setState({ user: { ...user, invalidRecords: [] } });
}

async function findInvalidRecords<Name extends KindName>(
  kind: Name,
  records: readonly UserRecord<Name>[]
): Promise<RecordAddress[]> {
  const { schema, getKey } = RECORD_KINDS[kind];
  const invalidRecords: UserRecord<Name>[] = [];
  for (const [index, batch] of splitIntoBatches(records).entries()) {
    if (index > 0) await yieldToEventLoop();
    invalidRecords.push(...batch.filter((record) => !schema.safeParse(record).success));
  }
  return invalidRecords.map((record) => ({ kind, key: getKey(record) }));
}

/** Validates the kinds that launch only checks quickly, and sets their invalid records aside. */
export async function validateDeferredRecords(): Promise<void> {
  for (const kind of KIND_NAMES.filter((name) => RECORD_KINDS[name].isUsableAtLaunch)) {
    const addresses = await findInvalidRecords(kind, useUserDataStore.getState()[kind]);
    if (addresses.length === 0) continue;
    const deletions = addresses.map((address) => ({ type: 'delete', ...address }) as const);
    useUserDataStore.setState((data) => applyChanges(data, deletions));
    const user = selectUser(useServicesStore.getState());
    const invalidRecords = [...user.invalidRecords, ...addresses];
    useServicesStore.setState({ user: { ...user, invalidRecords } });
    showToast(`${describeInvalidRecords(addresses)}. See Settings.`);
  }
}
