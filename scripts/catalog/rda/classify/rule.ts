import type { FoodGroup } from '@/lib/nutrition/food';

import type { FoodKind } from '../../referenceAmounts';
import type { AddedSugarsRule } from '../../source';
import type { Family } from '../../usda/classify/families';
import { removeParenthetical } from '../segments';
import type { Preparation } from './preparation';

export interface FoodTraits {
  group: FoodGroup;
  family: Family;
  /** Selects the serving's reference amount. */
  kind: FoodKind;
  isPlant: boolean;
  addedSugarsRule: AddedSugarsRule;
}

/**
 * English titles by name pattern. A pattern is the first segment of a Korean name, then any other
 * segments that the name must have: "호박, 쥬키니" matches "호박, 쥬키니, 생것". A term without
 * parentheses also matches a segment that has them.
 */
type TitlesByPattern = Readonly<Record<string, string>>;

export interface FoodRule extends Partial<FoodTraits> {
  /** Replaces the category's list. */
  everydayPreparations?: readonly Preparation[];
  /** Foods that shops in English-speaking countries commonly sell. */
  everyday?: TitlesByPattern;
  others?: TitlesByPattern;
}

/** One of RDA's food groups, with its model-labelled classification rules. */
export interface Category {
  name: string;
  defaults: FoodTraits;
  /** A food whose name states another preparation is not everyday. */
  everydayPreparations: readonly Preparation[];
  /** English names start with a species, which a subtitle keeps when a rule sets the title. */
  hasSpeciesNames?: boolean;
  rules: readonly FoodRule[];
}

export interface RuleMatch {
  title: string;
  /** The pattern's segments. */
  terms: readonly string[];
  traits: Partial<FoodTraits>;
  isEveryday: boolean;
  everydayPreparations: readonly Preparation[];
}

/** Returns the matching pattern that has the most terms; the first one wins a tie. */
export function findRuleMatch(
  category: Category,
  segments: readonly string[]
): RuleMatch | undefined {
  const nameTerms = [...segments.map(removeParenthetical), ...segments];
  const matches: RuleMatch[] = [];

  for (const rule of category.rules) {
    const {
      everyday = {},
      others,
      everydayPreparations = category.everydayPreparations,
      ...traits
    } = rule;
    for (const [pattern, title] of Object.entries({ ...everyday, ...others })) {
      const terms = pattern.split(', ');
      if (terms[0] === nameTerms[0] && terms.every((term) => nameTerms.includes(term))) {
        matches.push({
          title,
          terms,
          traits,
          isEveryday: pattern in everyday,
          everydayPreparations,
        });
      }
    }
  }
  return matches.sort((first, second) => second.terms.length - first.terms.length).at(0);
}
