import type { Family } from './families';
import { PANTRY_FAMILY_TABLES } from './pantryFamilyTables';
import { compileRules, type RuleSubject } from './rule';
import { WHOLE_FOOD_FAMILY_TABLES } from './wholeFoodFamilyTables';

const findFamilyRule = compileRules(
  [...WHOLE_FOOD_FAMILY_TABLES, ...PANTRY_FAMILY_TABLES].flatMap(({ groups, rules }) =>
    rules.map((rule) => ({ groups, ...rule }))
  )
);

/** Returns the family of the first rule that matches. Any other food is a prepared dish. */
export function getFamily(subject: RuleSubject): Family {
  return findFamilyRule(subject)?.family ?? 'Prepared dishes';
}
