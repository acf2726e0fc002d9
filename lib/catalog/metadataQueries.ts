import type { SQLiteDatabase } from 'expo-sqlite';

import type { Nutrient } from '@/lib/nutrition/nutrient';
import type { CatalogDetails, TableDetails } from '@/lib/nutrition/table';

interface NutrientRow extends Pick<Nutrient, 'id' | 'name' | 'category' | 'unit' | 'derivation'> {
  synonyms: string;
  is_radar_axis: number;
  radar_scales: string | null;
  is_compare_core: number;
  food_count: number;
}

export async function readNutrients(database: SQLiteDatabase): Promise<Nutrient[]> {
  const rows = await database.getAllAsync<NutrientRow>(
    'SELECT * FROM nutrient ORDER BY display_order'
  );
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    category: row.category,
    unit: row.unit,
    synonyms: JSON.parse(row.synonyms) as string[],
    isRadarAxis: row.is_radar_axis === 1,
    radarScales: row.radar_scales
      ? (JSON.parse(row.radar_scales) as Nutrient['radarScales'])
      : undefined,
    isCompareCore: row.is_compare_core === 1,
    derivation: row.derivation,
    foodCount: row.food_count,
  }));
}

export async function readDetails(database: SQLiteDatabase): Promise<CatalogDetails> {
  const row = await database.getFirstAsync<{ version: string; tables: string }>(
    'SELECT version, tables FROM catalog'
  );
  if (!row) throw new Error('Table "catalog" has no version row');
  return { version: row.version, tables: JSON.parse(row.tables) as TableDetails[] };
}

export async function readIndexPart(database: SQLiteDatabase, partKey: string): Promise<string> {
  const row = await database.getFirstAsync<{ content: string }>(
    'SELECT content FROM search_index WHERE part_key = ?',
    partKey
  );
  if (!row) throw new Error(`Table "search_index" has no row with part_key "${partKey}"`);
  return row.content;
}
