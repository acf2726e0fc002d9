import { describeBasis, type Basis } from '../basis';
import { capitalizeFirst } from '../capitalizeFirst';
import { formatNumber, SOURCE_DIGITS } from '../numbers';
import type { RankingQuery } from './rankingQuery';
import { CHILD_SERVING_NOTE } from '../person/servingScale';

const BASIS_DETAILS: Record<Basis, string> = {
  eaten: 'Equal weights of each food, water included. Dry and concentrated foods rank high.',
  dry: 'What is left of each food once its water is gone, so that wet and dry foods compare fairly.',
  kcal: 'Equal calories of each food. Light foods rank high, though 100 kcal of one can be a lot to eat.',
  serving: 'The amount of each food that people usually eat at one time.',
};

interface LegendEntry {
  title: string;
  detail: string;
}

/** Explains the terms that a ranking shows. */
export function listLegendEntries({ view, subject, context }: RankingQuery): LegendEntry[] {
  const { basis, dailyTarget, unit } = subject;
  const entries: LegendEntry[] = [];
  if (basis !== null) {
    const title = capitalizeFirst(describeBasis(basis, context.energyUnit));
    entries.push({ title, detail: BASIS_DETAILS[basis] });
  }
  if (context.person.servingScale < 1)
    entries.push({ title: 'Child-sized servings', detail: CHILD_SERVING_NOTE });
  if (dailyTarget) {
    const amountText = `${formatNumber(dailyTarget.amount, SOURCE_DIGITS)} ${unit}`;
    entries.push({
      title: dailyTarget.isCeiling ? '% of limit' : '% of day',
      detail: `The share of ${amountText} a day, from ${context.person.targets.description}.`,
    });
  }
  entries.push({
    title: 'Everyday or All foods',
    detail:
      'Everyday keeps what people commonly buy and eat. All foods adds spices, powders, raw meat, brands and rarities.',
  });
  if (view.groupVariants) {
    entries.push({
      title: 'Forms',
      detail:
        'Each food is ranked in its usual form. Tap “forms” on a row for the others, such as raw or canned.',
    });
  }
  entries.push({ title: 'Compare', detail: 'Press and hold a row to add it to Compare.' });
  return entries;
}
