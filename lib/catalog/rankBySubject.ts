import type { Basis } from '@/lib/nutrition/basis';
import {
  rankByFormula,
  rankByPublishedScore,
  type RankingOptions,
} from '@/lib/nutrition/ranking/rankFoods';
import type { Ranking } from '@/lib/nutrition/ranking/ranking';
import type { RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';

import type { FoodRepository } from './foodRepository';

export function rankBySubject(
  repository: FoodRepository,
  subject: RankingSubject,
  basis: Basis,
  options: RankingOptions
): Promise<Ranking> {
  switch (subject.kind) {
    case 'nutrient':
      return repository.rank(subject.id, basis, options.groups, options);
    case 'formula':
      return rankByFormula(repository, subject.terms, basis, options);
    case 'score':
      return rankByPublishedScore(repository, subject, options);
  }
}
