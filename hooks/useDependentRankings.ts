import { useUserDataStore } from '@/lib/state/userDataStore';
import { describeDependentRankings } from '@/lib/user/records/savedRankingKind';

/** Names the saved rankings that use a formula, or returns null if none does. */
export function useDependentRankings(formulaId: string): string | null {
  return useUserDataStore((data) => describeDependentRankings(data.savedRankings, formulaId));
}
