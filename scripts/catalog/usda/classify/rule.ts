import type { Family } from './families';
import { containsAny } from '../wordList';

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

function matchesCondition(subject: RuleSubject, condition: Condition): boolean {
  const { groups, families, title, name, except } = condition;
  return (
    (!groups || groups.includes(subject.groupCode)) &&
    (!families || families.some((family) => family === subject.family)) &&
    (!title || containsAny(subject.title, title)) &&
    (!name || containsAny(subject.name, name)) &&
    (!except || !containsAny(subject.name, except))
  );
}

/** Compiles a rule table to a function that returns the first rule that matches a food. */
export function compileRules<Rule extends Condition>(
  rules: readonly Rule[]
): (subject: RuleSubject) => Rule | undefined {
  return (subject) => rules.find((rule) => matchesCondition(subject, rule));
}

/** The ordered family rules of some food groups. A rule without a condition is the default. */
export interface FamilyTable {
  groups: readonly string[];
  rules: readonly (Condition & { family: Family })[];
}
