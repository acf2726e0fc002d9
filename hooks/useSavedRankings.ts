import { useUserDataStore } from '@/lib/state/userDataStore';
import type { SavedRanking } from '@/lib/user/userData';

import { useViewDescriber, type ViewDescription } from './useViewDescriber';

export type DescribedRanking = SavedRanking & ViewDescription;

export function useSavedRankings(): DescribedRanking[] {
  const describeParams = useViewDescriber();
  const savedRankings = useUserDataStore((data) => data.savedRankings);
  return savedRankings.map((saved) => ({ ...saved, ...describeParams(saved.params) }));
}
