import { MEAL_NOUNS, SINGLE_SERVING_NOUNS, SIZE_WORDS } from './householdUnits';

const FOOD_NOUNS = [...MEAL_NOUNS, ...SINGLE_SERVING_NOUNS, 'bowl'];

/** The noun that ends a name's first phrase, as in "Egg sandwich on white bread". */
const FOOD_NOUN = new RegExp(`^[^,]*?\\b(${FOOD_NOUNS.join('|')})s?(,|$| (on|or|with) )`, 'i');
const LABEL_WITHOUT_NOUN = new RegExp(`^1 (item|${[...SIZE_WORDS].join('|')})$`);

/** Turns "1 item" into "1 burrito" and "1 large" into "1 large taco", if `foodName` has the noun. */
export function addFoodNoun(label: string, foodName: string): string {
  const noun = LABEL_WITHOUT_NOUN.test(label) && FOOD_NOUN.exec(foodName)?.[1].toLowerCase();
  if (noun) return `${label.replace(/ (item|regular)$/, '')} ${noun}`;
  // "1 medium" is clear without a noun, and "2 mini" is not.
  if (!/ (mini|thin|thick)$/.test(label)) return label;
  return `${label} ${label.startsWith('1 ') ? 'piece' : 'pieces'}`;
}
