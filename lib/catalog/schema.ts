/**
 * Values are stored in blocks: one row holds one nutrient for this many consecutive foods. Both a
 * whole column and one food's profile are then a few hundred rows at most.
 */
export const BLOCK_SIZE = 256;

/** The character in `value_block.origins` for a food that has no value. */
export const NO_VALUE_ORIGIN = '-';

export const CATALOG_SCHEMA = `
PRAGMA page_size = 16384;

CREATE TABLE catalog (
  version TEXT NOT NULL,
  tables TEXT NOT NULL -- JSON array of TableDetails
);

CREATE TABLE food (
  food_index INTEGER PRIMARY KEY, -- consecutive from 0, in name order
  table_id TEXT NOT NULL,
  source_code TEXT NOT NULL,
  name TEXT NOT NULL,
  title TEXT NOT NULL,
  subtitle TEXT NOT NULL,
  local_name TEXT,
  food_group TEXT NOT NULL,
  category TEXT NOT NULL,
  family TEXT NOT NULL,
  variant_group INTEGER NOT NULL,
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
  id TEXT NOT NULL UNIQUE
);

CREATE TABLE nutrient (
  display_order INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  category TEXT NOT NULL,
  unit TEXT NOT NULL,
  synonyms TEXT NOT NULL, -- JSON array of strings
  is_radar_axis INTEGER NOT NULL,
  is_compare_core INTEGER NOT NULL,
  derivation TEXT,
  food_count INTEGER NOT NULL
);

-- A block without any value has no row. Unlisted score inputs have blocks but no nutrient row.
CREATE TABLE value_block (
  nutrient_id TEXT NOT NULL,
  block_index INTEGER NOT NULL, -- food_index / ${BLOCK_SIZE}
  amounts TEXT NOT NULL, -- JSON array of amounts per 100 g; null is not measured
  origins TEXT NOT NULL, -- one character per food: an index in VALUE_ORIGINS, or '${NO_VALUE_ORIGIN}'
  sample_counts TEXT NOT NULL, -- JSON array; 0 where the source records none
  PRIMARY KEY (nutrient_id, block_index)
);

-- The values as one row each, for SQL clients.
CREATE VIEW food_nutrient AS
SELECT food.id AS food_id, block.nutrient_id, cell.value AS amount_per_100g
FROM value_block AS block
CROSS JOIN json_each(block.amounts) AS cell
CROSS JOIN food ON food.food_index = block.block_index * ${BLOCK_SIZE} + cell.key
WHERE cell.value IS NOT NULL;

CREATE TABLE search_index (
  part_key TEXT PRIMARY KEY,
  content TEXT NOT NULL
);
`;
