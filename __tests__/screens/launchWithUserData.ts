import { createStandInProviders } from '@/dev/createStandInProviders';
import type { UserData } from '@/lib/user/userData';

import { createUserStoreWith } from './createUserStoreWith';
import { launchAndAcceptDisclaimer } from './launchApp';

/** Launches the app at `url` with `lists` stored, and resolves to its user store. */
export async function launchWithUserData(url: string, lists: Partial<UserData> = {}) {
  const userStore = await createUserStoreWith(lists);
  await launchAndAcceptDisclaimer({ providers: createStandInProviders({ userStore }), url });
  return userStore;
}
