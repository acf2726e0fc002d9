import { parseMeasure, type HouseholdUnit } from './parseMeasure';
import type { SourceRecord } from '../source';

export type MeasuredFood = Pick<SourceRecord, 'name' | 'measures'>;

/** The relative difference between two weights of one unit that a source's rounding explains. */
const ROUNDING_TOLERANCE = 0.08;
const WITHOUT_SKIN = /without skin|skin (and breading )?removed|meat only|skinless/i;
const WITH_SKIN = /(with|and) skin/i;

/** Returns null if `text` does not say. */
function parseHasSkin(text: string): boolean | null {
  if (WITHOUT_SKIN.test(text)) return false;
  return WITH_SKIN.test(text) || null;
}

/**
 * Returns the units in which a serving of `food` can be stated. A unit's label drops its measure's
 * qualifiers, so a label takes only the weight of its first measure that describes the food.
 */
export function listUnits({ name, measures }: MeasuredFood): HouseholdUnit[] {
  const hasSkin = parseHasSkin(name);
  const units = measures
    .filter(({ label }) => hasSkin === null || parseHasSkin(label) !== !hasSkin)
    .map(parseMeasure)
    .filter((unit) => unit !== null);
  return units.filter((unit) => {
    const [first] = units.filter(
      (other) => other.name === unit.name && other.modifier === unit.modifier
    );
    return Math.abs(unit.grams / first.grams - 1) <= ROUNDING_TOLERANCE;
  });
}
