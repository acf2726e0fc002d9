import { describeBasis, type Basis } from '@/lib/nutrition/basis';
import type { RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';
import type { EnergyUnit } from '@/lib/nutrition/units';

/** Returns one line on what the ranked numbers mean. */
export function describeRanking(
  subject: RankingSubject,
  basis: Basis,
  energyUnit: EnergyUnit
): string {
  if (subject.kind === 'score') return subject.summary;
  const isMass = subject.kind === 'nutrient' && subject.unit !== 'kcal';
  if (basis === 'dry' && isMass) return 'Share of the food once its water is gone';
  const basisText = {
    eaten: 'per 100 g, as eaten',
    dry: 'per 100 g of dry matter',
    kcal: describeBasis('kcal', energyUnit),
    serving: 'in one typical serving',
  }[basis];
  return `${subject.kind === 'formula' ? 'Score' : 'Amount'} ${basisText}`;
}
