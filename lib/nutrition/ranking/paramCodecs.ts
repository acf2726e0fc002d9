import { BASES, isBasisAllowed, type Basis } from '../basis';
import { FOOD_GROUPS } from '../food';
import { INGREDIENTS } from '../foodLabels';
import { parseId, parseOption } from '../linkParams';
import { findNutrient } from '../nutrientNames';
import { parseLinkAmount } from '../parseAmount';
import { DIETS, INGREDIENT_NAMES } from '../person/diets';
import { parseStageParam } from '../person/standards/lifeStages';
import { getDisplayUnit } from '../quantity';
import { LIMIT_BOUNDS, MAX_LIMIT_AMOUNT, type Limit } from './limit';
import type { SubjectContext } from './rankingSubject';
import {
  HOME_TABLES_ID,
  MAX_WORDS_LENGTH,
  SUGGESTED_AXIS_ID,
  type RankingControls,
} from './rankingView';
import { PRESETS } from '../scores/presets';

/** What a link may refer to in this installation. */
export interface ViewContext extends Pick<SubjectContext, 'nutrients' | 'formulas'> {
  tableIds: readonly string[];
  categories: readonly string[];
  defaultBasis: Basis;
}

/** Converts one control to and from a link parameter. */
export interface ParamCodec<Value> {
  name: string;
  format(value: Value): string;
  /** `value` is what could be read of `text`, and `ignoredTexts` the rest. */
  parse(text: string, context: ViewContext): { value?: Value; ignoredTexts: string[] };
}

const EMPTY_LIST_TEXT = 'all';
/** A comma before a digit is part of an amount. */
const LIMIT_SEPARATOR = /,(?!\d)/;

function createEnumCodec<Value>(
  name: string,
  valuesByText: Record<string, Value>
): ParamCodec<Value> {
  const texts = Object.keys(valuesByText);
  return {
    name,
    format: (value) => texts.find((text) => valuesByText[text] === value) ?? '',
    parse(text) {
      const key = parseOption(text, texts);
      return key ? { value: valuesByText[key], ignoredTexts: [] } : { ignoredTexts: [text] };
    },
  };
}

function createFlagCodec(name: string): ParamCodec<boolean> {
  return createEnumCodec(name, { 0: false, 1: true, false: false, true: true });
}

function createWordsCodec(name: string): ParamCodec<string> {
  return {
    name,
    format: (words) => words.trim(),
    parse: (text) => ({
      value: text.slice(0, MAX_WORDS_LENGTH),
      ignoredTexts: text.length > MAX_WORDS_LENGTH ? [`…${text.slice(MAX_WORDS_LENGTH)}`] : [],
    }),
  };
}

function parseItems<Item>(
  itemTexts: readonly string[],
  parseItem: (text: string) => Item | undefined
): { value: Item[]; ignoredTexts: string[] } {
  const itemsByKey = new Map<string, Item>();
  const ignoredTexts: string[] = [];
  for (const text of itemTexts) {
    const item = parseItem(text);
    if (item !== undefined) itemsByKey.set(JSON.stringify(item), item);
    else if (!['', EMPTY_LIST_TEXT].includes(parseId(text))) ignoredTexts.push(text);
  }
  return { value: [...itemsByKey.values()], ignoredTexts };
}

function createListCodec<Option extends string>(
  name: string,
  listOptions: (context: ViewContext) => readonly Option[],
  separator = ','
): ParamCodec<readonly Option[]> {
  return {
    name,
    format: (options) => options.join(separator) || EMPTY_LIST_TEXT,
    parse: (text, context) =>
      parseItems(text.split(separator), (item) => parseOption(item, listOptions(context))),
  };
}

function parseLimit(text: string, { nutrients }: ViewContext): Limit | undefined {
  const [idText, boundText, amountText = '', basisText = 'eaten', ...rest] =
    parseId(text).split(':');
  const nutrient = findNutrient(nutrients, parseId(idText));
  const bound = parseOption(boundText, LIMIT_BOUNDS);
  const basis = parseOption(basisText, BASES);
  if (!nutrient || !bound || !basis || rest.length > 0) return undefined;
  if (!isBasisAllowed(nutrient.id, basis)) return undefined;
  const amount = parseLinkAmount(amountText, getDisplayUnit(nutrient.unit, basis, 'kcal')).value;
  if (amount === undefined || amount > MAX_LIMIT_AMOUNT) return undefined;
  return { nutrientId: nutrient.id, bound, amount, basis };
}

const LIMITS_CODEC: ParamCodec<readonly Limit[]> = {
  name: 'limits',
  format: (limits) =>
    limits
      .map((limit) => [limit.nutrientId, limit.bound, limit.amount, limit.basis].join(':'))
      .join(','),
  parse: (text, context) =>
    parseItems(text.split(LIMIT_SEPARATOR), (item) => parseLimit(item, context)),
};

const AGAINST_CODEC: ParamCodec<string> = {
  name: 'against',
  format: (id) => id,
  parse(text, { nutrients }) {
    const id = parseOption(text, [SUGGESTED_AXIS_ID, ...nutrients.map((nutrient) => nutrient.id)]);
    return { value: id, ignoredTexts: id ? [] : [text] };
  },
};

/** Also reads a name as the app shows it, such as "tree nuts", so that no exclusion is lost to it. */
const EXCLUDE_CODEC: ParamCodec<RankingControls['excludedIngredients']> = {
  name: 'exclude',
  format: (ingredients) => ingredients.join(','),
  parse: (text) =>
    parseItems(
      text.split(','),
      (item) =>
        parseOption(item, INGREDIENTS) ??
        INGREDIENTS.find((id) => INGREDIENT_NAMES[id] === parseId(item).replace('-', ' '))
    ),
};

const STAGE_CODEC: ParamCodec<string | null> = {
  name: 'stage',
  format: (id) => id ?? '',
  parse(text) {
    const id = parseStageParam(text);
    return { value: id, ignoredTexts: id ? [] : [text] };
  },
};

export const PARAM_CODECS: {
  [Field in keyof RankingControls]: ParamCodec<RankingControls[Field]>;
} = {
  basis: createEnumCodec('basis', Object.fromEntries(BASES.map((basis) => [basis, basis]))),
  groups: createListCodec('groups', () => FOOD_GROUPS),
  order: createEnumCodec('order', { desc: 'desc', asc: 'asc' }),
  everydayOnly: createFlagCodec('everyday'),
  groupVariants: createEnumCodec('variants', { grouped: true, all: false }),
  basicOnly: createFlagCodec('basic'),
  plantOnly: createFlagCodec('plant'),
  hideFortified: createFlagCodec('unfortified'),
  favouritesOnly: createFlagCodec('favourites'),
  tableIds: createListCodec('tables', (context) => [HOME_TABLES_ID, ...context.tableIds]),
  // Category names contain commas.
  categories: createListCodec('categories', (context) => context.categories, '|'),
  requiredWords: createWordsCodec('with'),
  excludedWords: createWordsCodec('without'),
  limits: LIMITS_CODEC,
  diet: createEnumCodec('diet', Object.fromEntries(DIETS.map((diet) => [diet, diet]))),
  excludedIngredients: EXCLUDE_CODEC,
  stageId: STAGE_CODEC,
  mergePartial: createEnumCodec('partial', { merged: true, separate: false }),
  skipLeadingTie: createEnumCodec('tie', { skipped: true, shown: false }),
  usesPresetLimits: createFlagCodec('preset-limits'),
  unlimitedPresetIds: createListCodec('unlimited', () => PRESETS.map((preset) => preset.id)),
  againstId: AGAINST_CODEC,
  againstOrder: createEnumCodec('against-order', { desc: 'desc', asc: 'asc' }),
  hidesChart: createEnumCodec('chart', { hidden: true, shown: false }),
};
