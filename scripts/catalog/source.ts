import type { AddedSugarsRule } from '@/lib/nutrition/derivedNutrients';
import type { Food, Measure } from '@/lib/nutrition/food';
import type { NutrientCategory, NutrientUnit, NutrientValue } from '@/lib/nutrition/nutrient';
import type { TableDetails } from '@/lib/nutrition/table';

export type { AddedSugarsRule };

/** The fields of `Food` that the build assigns after it has merged all tables. */
type AssignedField = 'id' | 'index' | 'tableId' | 'variantGroup' | 'moistureG' | 'energyKcal';

export interface SourceFood extends Omit<Food, AssignedField> {
  /** Foods with an equal key, in any table, are forms of one food. */
  variantKey: string;
  aliasList: readonly string[];
  measures: readonly Measure[];
  /** Values per 100 g by nutrient id, without derived ones. An absent key means not measured. */
  values: ReadonlyMap<string, NutrientValue>;
  addedSugarsRule: AddedSugarsRule;
  isBranded: boolean;
  /** Reported in a national dietary survey, which indicates a commonly eaten food. */
  isSurveyFood: boolean;
}

export interface NutrientDefinition {
  id: string;
  name: string;
  category: NutrientCategory;
  unit: NutrientUnit;
  synonyms?: readonly string[];
  isRadarAxis?: boolean;
  isCompareCore?: boolean;
  derivation?: string;
}

export interface ExtraNutrientDefinition extends NutrientDefinition {
  /**
   * The id of the nutrient that precedes this one in display order: a base, derived or other extra
   * nutrient. Definitions with an equal `after` keep their relative order.
   */
  after: string;
}

export interface SourceTable {
  details: TableDetails;
  foods: readonly SourceFood[];
  /** The table's nutrients that `BASE_NUTRIENTS` does not define. */
  extraNutrients: readonly ExtraNutrientDefinition[];
}

export interface Source {
  /** Returns the paths of the existing files that `readTable` reads, for the staleness check. */
  listInputFiles(dataDirectory: string): string[];
  /** Resolves to null if the source's files are absent. */
  readTable(dataDirectory: string): Promise<SourceTable | null>;
}
