import {
  INGREDIENT_RULES,
  NON_FOOD_RULES,
  RARE_FOOD_RULES,
  STAPLE_RULES,
  UNCOOKED_RULES,
} from './everydayRules';
import { GROUP } from './groupCodes';
import { compileRules, type RuleSubject } from './rule';

const findStapleRule = compileRules(STAPLE_RULES);

const findExclusionRule = compileRules([
  { groups: [GROUP.baby] },
  ...INGREDIENT_RULES,
  ...NON_FOOD_RULES,
  ...RARE_FOOD_RULES,
  ...UNCOOKED_RULES,
]);

/** Tests whether a food is generic, widely sold and in the form in which it is eaten. */
export function isEveryday(subject: RuleSubject, isBranded: boolean): boolean {
  if (isBranded) return false;
  return findStapleRule(subject) !== undefined || findExclusionRule(subject) === undefined;
}
