import type { ExtraNutrientDefinition, NutrientDefinition } from '../source';

/** Returns `baseNutrients` with each of `extraNutrients` inserted after the nutrient it names. */
export function orderNutrients(
  baseNutrients: readonly NutrientDefinition[],
  extraNutrients: readonly ExtraNutrientDefinition[]
): NutrientDefinition[] {
  const ids = [...baseNutrients, ...extraNutrients].map(({ id }) => id);
  const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (duplicateId) throw new Error(`Nutrient "${duplicateId}" is defined twice.`);

  const appendSuccessors = (nutrient: NutrientDefinition): NutrientDefinition[] => [
    nutrient,
    ...extraNutrients.filter(({ after }) => after === nutrient.id).flatMap(appendSuccessors),
  ];
  const nutrients = baseNutrients.flatMap(appendSuccessors);

  const unresolved = extraNutrients.find((nutrient) => !nutrients.includes(nutrient));
  if (unresolved) {
    throw new Error(
      `Nutrient "${unresolved.id}" has an unresolvable after: "${unresolved.after}".`
    );
  }
  return nutrients;
}
