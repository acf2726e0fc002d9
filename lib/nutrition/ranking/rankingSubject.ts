import type { Basis } from '../basis';
import type { ColumnSource } from '../column';
import type { DailyTarget } from '../dailyShare';
import type { FoodIndexes } from '../foodIndexes';
import { loadColumns, type LoadedColumns } from '../loadedColumns';
import type { Nutrient } from '../nutrient';
import type { Person } from '../person/person';
import type { EnergyUnit } from '../units';
import { listBasisColumnIds } from './amountColumn';
import type { Limit } from './limit';
import type { Metric } from './metric';
import type { RankingTarget, SortOrder } from './rankingView';
import type { Formula } from '../scores/formula';

export interface SubjectContext {
  nutrients: readonly Nutrient[];
  formulas: readonly Formula[];
  energyUnit: EnergyUnit;
  person: Person;
}

/** Describes what is ranked, in the same terms for every kind of target. */
export interface RankingSubject {
  name: string;
  /** The heading of a column of values. */
  valueName: 'Amount' | 'Ratio' | 'Score';
  /** The unit of every value, as exported. */
  unit: string;
  /** The bases that can be selected. Empty if the subject has a fixed basis. */
  bases: readonly Basis[];
  /** The one of `bases` that is in effect, which can differ from the view's. */
  basis: Basis | null;
  /** Such as "per 100 kcal". */
  basisText: string;
  /** Shown in place of the basis toggle if `bases` is empty. */
  basisNote?: string;
  /** The nutrients that the value is computed from. */
  inputIds: readonly string[];
  /** One or two plain sentences on what the subject is. */
  summary: string | null;
  /** Paragraphs on how the value is computed. */
  method: readonly string[];
  /** Set if rows show their share of the day. */
  dailyTarget?: DailyTarget;
  /** A ratio with its two nutrients exchanged. */
  inverseTarget?: RankingTarget;
  /** Set if the user can narrow the subject to some nutrients. Empty selects all. */
  selectedNutrientIds?: readonly string[];
  /** If true, an everyday list omits each food whose serving passes one of the person's maximums. */
  isRecommendation?: boolean;
  /** A preset's own limits. */
  limits?: readonly Limit[];
  /** The columns that `evaluateMetric` reads: the inputs, and those of shares and warnings. */
  columnIds: readonly string[];
  /**
   * Evaluates the foods at `foodIndexes`. A lower bound counts as a value only if `order` is "desc",
   * where it cannot rank a food too well.
   */
  evaluateMetric(columns: LoadedColumns, foodIndexes: FoodIndexes, order?: SortOrder): Metric;
}

export function listMetricColumnIds(source: ColumnSource, subject: RankingSubject): string[] {
  return [...subject.columnIds, ...listBasisColumnIds(source, subject.basis)];
}

export async function loadMetric(
  source: ColumnSource,
  subject: RankingSubject,
  foodIndexes: FoodIndexes,
  order?: SortOrder
): Promise<Metric> {
  const columns = await loadColumns(source, listMetricColumnIds(source, subject));
  return subject.evaluateMetric(columns, foodIndexes, order);
}

/** Returns text such as "Iron, per serving". A ratio's name already states its basis. */
export function describeSubject({ name, basisText, inverseTarget }: RankingSubject): string {
  return inverseTarget ? name : `${name}, ${basisText}`;
}
