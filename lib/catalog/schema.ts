import type { Food } from '@/lib/nutrition/food';
import { VALUE_ORIGINS, type ValueOrigin } from '@/lib/nutrition/nutrient';

/** The values of a field are parsed this many at a time, when one of them is first read. */
export const FIELD_CHUNK_SIZE = 4;

/** Few nutrients have more foods than this whose serving nears an upper level. */
export const TOP_AMOUNT_COUNT = 128;

/** The character in `food_value.origins` for a nutrient that is not measured. */
export const NO_VALUE_ORIGIN = '-';

const ORIGIN_RADIX = 36;

export function encodeOrigin(origin: ValueOrigin): string {
  return VALUE_ORIGINS.indexOf(origin).toString(ORIGIN_RADIX);
}

export function decodeOrigin(character: string): ValueOrigin {
  return VALUE_ORIGINS[parseInt(character, ORIGIN_RADIX)];
}

// prettier-ignore
export const STORED_FOOD_FIELDS = [
  'id', 'tableId', 'name', 'genericId', 'title', 'localTitle', 'subtitle',
  'localName', 'group', 'category', 'family', 'commonness', 'variantGroup', 'formOrder', 'formTags',
  'contains', 'mayContain', 'hazards', 'moistureG', 'energyKcal', 'serving', 'isEveryday',
  'isPlant', 'isFortified', 'isProduce',
] as const satisfies (keyof Food)[];

/** The characters of a `codes` column lie between the control characters and the surrogates. */
export const FIRST_VALUE_CODE = 0x20;
export const MAX_CODED_VALUE_COUNT = 0xd800 - FIRST_VALUE_CODE;

export const CATALOG_SCHEMA = `
PRAGMA page_size = 16384;

CREATE TABLE catalog (
  version TEXT NOT NULL,
  tables TEXT NOT NULL -- JSON array of TableDetails
);

CREATE TABLE generic_food (
  variant_group INTEGER PRIMARY KEY, -- consecutive from 0
  id TEXT NOT NULL,
  title TEXT NOT NULL,
  local_title TEXT,
  family TEXT NOT NULL
);

CREATE TABLE food (
  food_index INTEGER PRIMARY KEY, -- consecutive from 0, in name order
  table_id TEXT NOT NULL,
  source_code TEXT NOT NULL,
  name TEXT NOT NULL,
  subtitle TEXT NOT NULL,
  local_name TEXT,
  food_group TEXT NOT NULL,
  category TEXT NOT NULL,
  variant_group INTEGER NOT NULL REFERENCES generic_food,
  form_order NUMERIC NOT NULL,
  commonness TEXT NOT NULL,
  form_tags INTEGER NOT NULL, -- bit mask over FORM_TAGS
  contains INTEGER NOT NULL, -- bit mask over INGREDIENTS
  may_contain INTEGER NOT NULL, -- bit mask over INGREDIENTS
  hazards INTEGER NOT NULL, -- bit mask over HAZARDS
  moisture_g REAL,
  energy_kcal REAL,
  serving_label TEXT,
  serving_g REAL NOT NULL,
  is_everyday INTEGER NOT NULL,
  is_plant INTEGER NOT NULL,
  is_fortified INTEGER NOT NULL,
  is_produce INTEGER NOT NULL,
  alias_list TEXT NOT NULL, -- JSON array of strings
  measures TEXT NOT NULL, -- JSON array of Measure
  withheld_values TEXT NOT NULL, -- JSON array of [nutrient id, WithheldValue]
  id TEXT NOT NULL UNIQUE
);

-- The two tables above by column, which the app reads at launch in place of a row for each food.
CREATE TABLE food_field (
  name TEXT NOT NULL, -- one of STORED_FOOD_FIELDS
  food_count INTEGER NOT NULL,
  field_values TEXT NOT NULL, -- a chunked array of the distinct values or, without codes, each food's
  codes TEXT -- one character per food: ${FIRST_VALUE_CODE} + the index of its value
);

CREATE TABLE nutrient (
  display_order INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  category TEXT NOT NULL,
  unit TEXT NOT NULL,
  synonyms TEXT NOT NULL, -- JSON array of strings
  is_radar_axis INTEGER NOT NULL,
  radar_scales TEXT, -- JSON object by basis
  is_compare_core INTEGER NOT NULL,
  derivation TEXT,
  food_count INTEGER NOT NULL
);

-- Every value, by food.
CREATE TABLE food_value (
  food_index INTEGER PRIMARY KEY REFERENCES food,
  origins TEXT NOT NULL, -- one character per column_index: an encoded origin, or '${NO_VALUE_ORIGIN}' if not measured
  amounts TEXT NOT NULL, -- JSON array of amounts per 100 g, for the nutrients that have a value
  sample_counts TEXT -- JSON array like amounts, with 0 for none recorded; null if all are 0
);

-- The same amounts by nutrient, which a ranking reads in place of a row for each food.
CREATE TABLE value_column (
  column_index INTEGER PRIMARY KEY, -- the display_order; unlisted score inputs follow the last one
  nutrient_id TEXT NOT NULL UNIQUE,
  trace_indexes TEXT NOT NULL, -- JSON array of food_index
  amounts TEXT NOT NULL, -- JSON array: null for not measured, then the distinct amounts per 100 g
  codes TEXT NOT NULL -- one character per food: ${FIRST_VALUE_CODE} + the index of its amount
);

-- The ${TOP_AMOUNT_COUNT} foods with the most in a serving, so that upper levels need no whole column.
CREATE TABLE top_amounts (
  nutrient_id TEXT PRIMARY KEY,
  food_amounts TEXT NOT NULL -- JSON array of FoodAmount, by descending amount in a serving
);

-- The values as one row each, for SQL clients.
CREATE VIEW food_nutrient AS
SELECT food.id AS food_id, nutrient_id,
  json_extract(
    food_value.amounts,
    '$[' || length(replace(substr(origins, 1, column_index), '${NO_VALUE_ORIGIN}', '')) || ']'
  ) AS amount_per_100g
FROM value_column CROSS JOIN food CROSS JOIN food_value USING (food_index)
WHERE substr(origins, column_index + 1, 1) <> '${NO_VALUE_ORIGIN}';

CREATE TABLE search_index (
  part_key TEXT PRIMARY KEY,
  content TEXT NOT NULL
);
`;
