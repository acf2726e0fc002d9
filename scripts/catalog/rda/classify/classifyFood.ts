import { REFERENCE_AMOUNTS } from '../../referenceAmounts';
import type { SourceFood } from '../../source';
import { splitSegments } from '../segments';
import { FORM_RULES } from './formRules';
import { getFinalPreparation, getPreparation } from './preparation';
import { type Category, findRuleMatch, type FoodTraits, type RuleMatch } from './rule';
import { DOUBTFUL_NAMES, FORTIFIED_WORDS, ORDINARY_SEGMENTS, SEASONED_WORDS } from './terms';
import { fillTitleTemplate, getDefaultTitle, getSubtitle } from './titles';
import { getVariantKey } from './variantKeys';

type Classification = Pick<
  SourceFood,
  | 'title'
  | 'subtitle'
  | 'group'
  | 'family'
  | 'variantKey'
  | 'serving'
  | 'isEveryday'
  | 'isPlant'
  | 'isFortified'
  | 'addedSugarsRule'
>;

interface FoodForm extends FoodTraits {
  title: string;
}

/** Classifies by `koreanName`, which every food has. `englishName` only supplies display text. */
export function classifyFood(
  category: Category,
  koreanName: string,
  englishName: string | null
): Classification {
  const segments = splitSegments(koreanName);
  const match = findRuleMatch(category, segments);
  const plainForm: FoodForm = {
    ...category.defaults,
    ...match?.traits,
    title: match?.title ?? getDefaultTitle(englishName ?? koreanName),
  };
  const form = applyFormRules(
    plainForm,
    segments.filter((segment) => !match?.terms.includes(segment))
  );
  const hasAnyWord = (words: readonly string[]): boolean =>
    words.some((word) => koreanName.includes(word));
  const isSeasoned = form.addedSugarsRule === 'none' && hasAnyWord(SEASONED_WORDS);

  return {
    title: englishName ? form.title : segments[0],
    subtitle: englishName
      ? getSubtitle(englishName, form.title, { keepsSpecies: category.hasSpeciesNames })
      : segments.slice(1).join(', '),
    group: form.group,
    family: form.family,
    variantKey: getVariantKey(form.title),
    serving: { label: null, grams: REFERENCE_AMOUNTS[form.kind] },
    isEveryday:
      englishName !== null &&
      !DOUBTFUL_NAMES.includes(koreanName) &&
      isEverydayForm(match, segments),
    isPlant: form.isPlant,
    isFortified: hasAnyWord(FORTIFIED_WORDS),
    addedSugarsRule: isSeasoned ? 'unknown' : form.addedSugarsRule,
  };
}

function applyFormRules(plainForm: FoodForm, segments: readonly string[]): FoodForm {
  const finalPreparation = getFinalPreparation(segments);
  let form = plainForm;
  for (const { kinds, terms = [], preparations = [], title = '*', traits } of FORM_RULES) {
    const isStated =
      terms.some((term) => segments.includes(term)) ||
      preparations.some((preparation) => preparation === finalPreparation);
    if (isStated && kinds.includes(form.kind)) {
      form = { ...form, ...traits, title: fillTitleTemplate(title, form.title) };
    }
  }
  return form;
}

/** An allow-list: any unlisted segment, such as a cultivar, grade or organ, excludes the food. */
function isEverydayForm(match: RuleMatch | undefined, segments: readonly string[]): boolean {
  if (!match?.isEveryday) return false;

  const details = segments.slice(1).filter((segment) => !match.terms.includes(segment));
  const preparation = getFinalPreparation(details);
  if (preparation && !match.everydayPreparations.includes(preparation)) return false;
  return details.every((segment) => getPreparation(segment) || ORDINARY_SEGMENTS.includes(segment));
}
