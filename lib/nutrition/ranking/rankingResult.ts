import type { Ranking } from './ranking';
import type { RankingSubject } from './rankingSubject';
import type { RankingView } from './rankingView';

/** A ranking together with the view that produced it. */
export interface RankingResult {
  ranking: Ranking;
  view: RankingView;
  subject: RankingSubject;
  /** Such as "per 100 kcal". */
  basisText: string;
  isPerServing: boolean;
}
