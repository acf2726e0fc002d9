import type { Family } from './families';
import { compileWords } from './wordList';

/** What rules know about a food. `name` and `title` are results of `normalizeText`. */
export interface RuleSubject {
  groupCode: string;
  name: string;
  title: string;
  /** Absent while the family rules themselves run. */
  family?: Family;
}

/** A food matches if every field that is present holds. Word lists are comma-separated. */
export interface Condition {
  groups?: readonly string[];
  families?: readonly Family[];
  /** The title contains one of these words. */
  title?: string;
  /** The full name contains one of these words. */
  name?: string;
  /** The full name contains none of these words. */
  except?: string;
}

function compileCondition(condition: Condition): (subject: RuleSubject) => boolean {
  const { groups, families } = condition;
  const [titlePattern, namePattern, exceptPattern] = [
    condition.title,
    condition.name,
    condition.except,
  ].map((list) => (list === undefined ? null : compileWords(list)));

  return (subject) =>
    (!groups || groups.includes(subject.groupCode)) &&
    (!families || families.some((family) => family === subject.family)) &&
    (!titlePattern || titlePattern.test(subject.title)) &&
    (!namePattern || namePattern.test(subject.name)) &&
    !exceptPattern?.test(subject.name);
}

/** Compiles a rule table to a function that returns the first rule that matches a food. */
export function compileRules<Rule extends Condition>(
  rules: readonly Rule[]
): (subject: RuleSubject) => Rule | undefined {
  const compiledRules = rules.map((rule) => ({ rule, isMatch: compileCondition(rule) }));
  return (subject) => compiledRules.find(({ isMatch }) => isMatch(subject))?.rule;
}

/** The ordered family rules of some food groups. A rule without a condition is the default. */
export interface FamilyTable {
  groups: readonly string[];
  rules: readonly (Condition & { family: Family })[];
}
