import { PANTRY_TITLE_RULES } from './pantryTitleRules';
import { removeParentheses, type TitleMatch } from './splitName';
import { WHOLE_FOOD_TITLE_RULES } from './wholeFoodTitleRules';
import { compileWords, splitList } from '../../wordList';

/** A first segment that names a shelf, not a food. It is dropped. */
const SHELF_WORDS = new Set(
  splitList(`alcoholic beverage, alcoholic beverages, beverage, beverages, candies, cereals,
    cereals ready to eat, crustaceans, desserts, fish, formulated bar, frozen novelties, fungi,
    game meat, leavening agents, mollusks, nuts, seeds, snack, snacks, soups,
    low sodium soups, spices`)
);

interface TitleRule {
  /** The alternatives for each part of the pattern after the first. */
  laterParts: string[][];
  template: string;
}

/**
 * Indexes rule tables by first segment. A key is a pattern of comma-separated parts, each with
 * alternatives joined by "|". The first part matches the first segment, "*" matches the next
 * segment, and any other part matches any later segment. In a template, $n is the segment that
 * part n matched, counted from 0. The first rule that matches applies.
 */
function indexRules(tables: readonly Record<string, string>[]): Map<string, TitleRule[]> {
  const rulesByHead = new Map<string, TitleRule[]>();
  for (const [pattern, template] of tables.flatMap((table) => Object.entries(table))) {
    const [heads, ...laterParts] = splitList(pattern).map((part) => part.split('|'));
    for (const head of heads) {
      rulesByHead.set(head, [...(rulesByHead.get(head) ?? []), { laterParts, template }]);
    }
  }
  return rulesByHead;
}

const RULES_BY_HEAD = indexRules([WHOLE_FOOD_TITLE_RULES, PANTRY_TITLE_RULES]);

/** "*" never takes a segment that gives the food's state, since that belongs in the subtitle. */
const STATE_PATTERN =
  /^(raw|cooked|canned|frozen|dry|dry mix|dried|plain|regular|instant|homemade|nonfat|fat-free|sugar-free)$|^(low|reduced|with|without|ready to|prepared|made|no|not|unspecified) /;

function matchParts(keys: readonly string[], laterParts: readonly string[][]): number[] | null {
  const indexes = [0];
  for (const alternatives of laterParts) {
    const start = indexes[indexes.length - 1] + 1;
    const index = keys.findIndex((key, keyIndex) =>
      alternatives[0] === '*'
        ? keyIndex === start && key !== '' && !STATE_PATTERN.test(key)
        : keyIndex >= start && alternatives.includes(key)
    );
    if (index < 0) return null;
    indexes.push(index);
  }
  return indexes;
}

/** Drops a last word that the title already has: "Ranch dressing dressing". */
function removeRepeatedNoun(title: string): string {
  const words = title.split(' ');
  const stems = words.map((word) => word.toLowerCase().replace(/s$/, ''));
  const isRepeated = stems.slice(0, -1).some((stem) => stem.endsWith(stems[stems.length - 1]));
  return isRepeated ? words.slice(0, -1).join(' ') : title;
}

const PRODUCT_NOUNS =
  compileWords(`bar, bites, bread, cereal, chicken, chili, chips, cookie, cracker, drink,
  granola, mix, oatmeal, pancake, pastries, pizza, roll, sandwich, sauce, shake, shrimp, soup, soymilk,
  tea, tofu, waffle, water, cola, graham, milk, wafer, wrap, pops, eggo`);

/** Finds the segment that names a branded product, as "soymilk" does in "Plain, soymilk". */
function findProductIndex(keys: readonly string[]): number {
  const index = keys.findIndex(
    (key) => PRODUCT_NOUNS.test(key) && !/\b(with|without|from|and|to) /.test(key)
  );
  return index < 0 || PRODUCT_NOUNS.test(keys[0]) ? 0 : index;
}

/** Builds a title from the first rule that matches `segments`, else from one whole segment. */
export function matchTitle(segments: readonly string[], isBranded: boolean): TitleMatch {
  const bareSegments = segments.map(removeParentheses);
  const keys = bareSegments.map((segment) => segment.toLowerCase());
  for (const { laterParts, template } of RULES_BY_HEAD.get(keys[0]) ?? []) {
    const indexes = matchParts(keys, laterParts);
    if (!indexes) continue;
    const title = template.replace(
      /\$(\d)/g,
      (_, part: string) => bareSegments[indexes[Number(part)]]
    );
    return {
      title: template.includes('$') ? removeRepeatedNoun(title) : title,
      details: segments.filter((_, index) => !indexes.includes(index)),
    };
  }
  if (SHELF_WORDS.has(keys[0]) && segments.length > 1)
    return matchTitle(segments.slice(1), isBranded);
  const titleIndex = isBranded ? findProductIndex(keys) : 0;
  return {
    title: bareSegments[titleIndex],
    details: segments.filter((_, index) => index !== titleIndex),
  };
}
