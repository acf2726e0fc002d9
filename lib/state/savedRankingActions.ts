import { randomUUID } from 'expo-crypto';

import { getRankingParams } from './rankingStore';
import { commitChanges, createTimestamp } from './userDataStore';

export function saveCurrentRanking(name: string): Promise<void> {
  const params = getRankingParams();
  const savedRanking = { id: randomUUID(), name, params, createdAt: createTimestamp() };
  return commitChanges([{ type: 'putSavedRanking', savedRanking }]);
}
