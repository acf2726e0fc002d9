import type { Ranking } from './ranking';
import type { RankingQuery } from './rankingQuery';

/** A ranking with the query that produced it. A heading, rows and exports all read one of these. */
export interface RankingResult extends RankingQuery {
  ranking: Ranking;
}
