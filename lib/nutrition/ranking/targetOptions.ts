import { groupByCategory, type CategorySection } from '../groupByCategory';
import { formatCount } from '../numbers';
import type { Nutrient } from '../nutrient';
import { NUTRIENT_ROLES } from '../nutrientRoles';
import { NAMED_RATIOS } from './namedRatios';
import { QUESTIONS, type Question, type QuestionId } from './questions';
import type { RankingContext } from './rankingQuery';
import type { SubjectContext } from './rankingSubject';
import { createPersonalTarget, getTargetKey, resolveTarget } from './rankingTarget';
import type { RankingTarget } from './rankingView';
import { PRESETS } from '../scores/presets';
import { PUBLISHED_SCORES } from '../scores/publishedScores';

const MAX_FEATURED_FORMULA_COUNT = 5;

/** One entry of a picker. */
export interface TargetOption {
  /** The target's key. */
  id: string;
  /** Null for the entry that asks for the two nutrients of a ratio. */
  target: RankingTarget | null;
  name: string;
  synonyms: readonly string[];
  /** Offered in the picker's opening view. */
  isFeatured: boolean;
  detail?: string | null;
  countText?: string;
}

const CUSTOM_RATIO_OPTION: TargetOption = {
  id: 'custom-ratio',
  target: null,
  name: 'Another ratio…',
  synonyms: ['per', 'custom'],
  isFeatured: true,
  detail: 'Any nutrient per any other.',
};

function createNutrientOption({ id, name, synonyms, foodCount }: Nutrient): TargetOption {
  return {
    id,
    target: { kind: 'nutrient', id },
    name,
    synonyms,
    isFeatured: NUTRIENT_ROLES.has(id),
    detail: NUTRIENT_ROLES.get(id),
    countText: formatCount(foodCount, 'food'),
  };
}

export function listNutrientSections(
  nutrients: readonly Nutrient[]
): CategorySection<TargetOption>[] {
  return groupByCategory(nutrients, (nutrient) => nutrient).map(({ title, items }) => ({
    title,
    items: items.map(createNutrientOption),
  }));
}

/** Lists every target that this catalog can rank. */
export function listTargetSections(context: SubjectContext): CategorySection<TargetOption>[] {
  function listOption(
    target: RankingTarget,
    synonyms: readonly string[],
    isFeatured = true
  ): TargetOption[] {
    const subject = resolveTarget(target, 'eaten', context);
    if (!subject) return [];
    const { name, summary: detail } = subject;
    return [{ id: getTargetKey(target), target, name, synonyms, isFeatured, detail }];
  }

  const formulas = context.formulas.flatMap(({ id }, index) =>
    listOption({ kind: 'formula', id }, [], index < MAX_FEATURED_FORMULA_COUNT)
  );
  const presets = PRESETS.flatMap(({ id }) => listOption({ kind: 'formula', id }, []));
  const ratios = NAMED_RATIOS.flatMap(({ id, perId }) =>
    listOption({ kind: 'ratio', id, perId }, ['ratio', 'per', 'to'])
  );
  const scores = PUBLISHED_SCORES.flatMap(({ id, synonyms }) =>
    listOption({ kind: 'score', id }, synonyms)
  );
  return [
    ...listNutrientSections(context.nutrients),
    {
      title: 'Formulas',
      items: [
        ...listOption(createPersonalTarget([]), ['me', 'profile', 'targets']),
        ...formulas,
        ...presets,
      ],
    },
    { title: 'Ratios', items: [...ratios, CUSTOM_RATIO_OPTION] },
    { title: 'Published scores', items: scores },
  ];
}

/** Lists the questions for this person that the user's home tables can answer. */
export function listQuestionIds(context: RankingContext): QuestionId[] {
  const canAnswer = ({ target, country, origins }: Question): boolean =>
    (origins?.includes(context.person.origin) ?? true) &&
    (country === undefined || country === context.homeTables.country) &&
    resolveTarget(target, 'eaten', context) !== undefined;
  return (Object.keys(QUESTIONS) as QuestionId[]).filter((id) => canAnswer(QUESTIONS[id]));
}
