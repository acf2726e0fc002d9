import { randomUUID } from 'expo-crypto';

import type { RankingTarget } from '@/lib/nutrition/ranking/rankingView';
import { replaceTargetParams } from '@/lib/nutrition/ranking/viewParams';
import type { SavedRanking } from '@/lib/user/records/savedRankingKind';

import { getRankingParams } from './rankingStore';
import { showUndoToast } from './toastStore';
import { commitChanges, createTimestamp } from './userDataStore';

function putSavedRanking(record: SavedRanking): Promise<void> {
  return commitChanges([{ type: 'put', kind: 'savedRankings', record }]);
}

export function saveCurrentRanking(name: string): Promise<void> {
  const params = getRankingParams();
  return putSavedRanking({ id: randomUUID(), name, params, createdAt: createTimestamp() });
}

export function renameSavedRanking(ranking: SavedRanking, name: string): Promise<void> {
  return putSavedRanking({ ...ranking, name });
}

async function replaceParams(ranking: SavedRanking, params: SavedRanking['params']): Promise<void> {
  await putSavedRanking({ ...ranking, params });
  showUndoToast(`Updated “${ranking.name}”.`, () => putSavedRanking(ranking));
}

/** Replaces the view in `ranking` with the one that the Rankings tab shows. */
export function updateSavedRanking(ranking: SavedRanking): Promise<void> {
  return replaceParams(ranking, getRankingParams());
}

/** Changes what `ranking` ranks by, and keeps its filters. */
export function retargetSavedRanking(ranking: SavedRanking, target: RankingTarget): Promise<void> {
  return replaceParams(ranking, replaceTargetParams(ranking.params, target));
}
