import { RECORD_KINDS, type KindName, type UserData } from '@/lib/user/userData';
import type { OpenedUserStore, RecordAddress } from '@/lib/user/userStore';

import { selectUser, useServicesStore } from './services';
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
