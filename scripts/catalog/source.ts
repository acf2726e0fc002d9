import type { AddedSugarsRule } from '@/lib/nutrition/derivedNutrients';
import type { FoodGroup, FoodProfile } from '@/lib/nutrition/food';
import type { NutrientCategory, NutrientUnit } from '@/lib/nutrition/nutrient';
import type { TableDetails } from '@/lib/nutrition/table';

import type { RemoteFile } from './downloadFile';

type RecordField =
  | 'sourceCode'
  | 'name'
  | 'localName'
  | 'category'
  | 'aliasList'
  | 'measures'
  | 'values'
  | 'isProduce';

/** One food as its source gives it. `values` has no derived nutrient. */
export interface SourceRecord extends Pick<FoodProfile, RecordField> {
  /** The group of the source's category, which applies if the mapping lacks the food's code. */
  categoryGroup: FoodGroup;
}

/** The fields that the build assigns after it has merged all tables. */
type AssignedField = 'id' | 'index' | 'tableId' | 'variantGroup' | 'moistureG' | 'energyKcal';

/** A source's record with the labels of the taxonomy. */
export interface SourceFood extends Omit<FoodProfile, AssignedField> {
  /** The generic food's other names, in any language. */
  otherNames: readonly string[];
  addedSugarsRule: AddedSugarsRule;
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

export interface SourceTable<TableFood = SourceFood> {
  details: TableDetails;
  foods: readonly TableFood[];
  /** The table's nutrients that `BASE_NUTRIENTS` does not define. */
  extraNutrients: readonly ExtraNutrientDefinition[];
}

export interface Source {
  /** The files that the build downloads if the data directory lacks them. */
  remoteFiles: readonly RemoteFile[];
  /** Returns the paths of the existing files that `readTable` reads, for the staleness check. */
  listInputFiles(dataDirectory: string): string[];
  /** Resolves to null if the source's files are absent. */
  readTable(dataDirectory: string): Promise<SourceTable<SourceRecord> | null>;
}
