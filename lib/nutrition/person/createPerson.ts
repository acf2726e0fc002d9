import { listExcludedIngredients } from './diets';
import { listAvoidedHazards, mustAvoidAlcohol } from './hazardAdvice';
import { DEFAULT_PERSON, type DailyMaximum, type Person } from './person';
import { isAlwaysCeiling, type ProfileDraft } from './profile';
import { getServingScale } from './servingScale';
import { listDailyShareInputs, type DailyTarget } from '../dailyShare';
import { INTAKE_STANDARDS } from './standards/intakeStandards';
import { describeLifeStage, parseLifeStage } from './standards/lifeStages';
import { getRecommendations, type Recommendations } from './standards/recommendations';

/** Returns the standard's targets with the user's edits, by nutrient id. */
export function mergeTargets(
  { customTargets }: ProfileDraft,
  { amounts }: Recommendations
): Map<string, DailyTarget> {
  const standardTargets = Array.from(amounts, ([nutrientId, amount]) => ({
    nutrientId,
    amount,
    isCeiling: false,
  }));
  return new Map(
    [...standardTargets, ...customTargets].map(({ nutrientId, amount, isCeiling }) => [
      nutrientId,
      { amount, isCeiling: isCeiling || isAlwaysCeiling(nutrientId) },
    ])
  );
}

function listMaximums(
  targets: ReadonlyMap<string, DailyTarget>,
  { upperLevels }: Recommendations
): DailyMaximum[] {
  const maximums = new Map<string, DailyMaximum>();
  for (const [nutrientId, amount] of upperLevels) {
    maximums.set(nutrientId, { nutrientId, amount, kind: 'upper-level' });
  }
  for (const [nutrientId, { amount, isCeiling }] of targets) {
    if (isCeiling && amount <= (upperLevels.get(nutrientId) ?? Infinity)) {
      maximums.set(nutrientId, { nutrientId, amount, kind: 'ceiling' });
    }
  }
  return [...maximums.values()];
}

/** Leaves out the life stage, because handouts print this text. */
function describeTargetSource({ standardId, customTargets }: ProfileDraft): string {
  const source = `the ${INTAKE_STANDARDS[standardId].description} for your stage of life`;
  return customTargets.length === 0 ? source : `your own targets and ${source}`;
}

export function createPerson(profile: ProfileDraft): Person {
  const recommendations = getRecommendations(profile);
  const targets = mergeTargets(profile, recommendations);
  // A target that is stated in equivalents also belongs to the nutrient that counts them.
  const targetEntries = [...targets].flatMap(([nutrientId, target]) =>
    listDailyShareInputs(nutrientId).map((id) => [id, target] as const)
  );
  const { diet, excludedIngredients } = profile;
  return {
    ...DEFAULT_PERSON,
    name: profile.name,
    origin: 'profile',
    targets: { description: describeTargetSource(profile), byNutrientId: new Map(targetEntries) },
    maximums: listMaximums(targets, recommendations),
    excludedIngredients: listExcludedIngredients({
      diet,
      excludedIngredients: mustAvoidAlcohol(profile)
        ? [...excludedIngredients, 'alcohol']
        : excludedIngredients,
    }),
    avoidedHazards: listAvoidedHazards(profile),
    servingScale: getServingScale(profile.age),
  };
}

/**
 * Returns the youngest person of the US life stage `stageId`. A link can set the stage, so whatever
 * is left out for `activePerson` stays left out.
 */
export function createStagePerson(stageId: string, activePerson: Person): Person {
  const { group, minAge } = parseLifeStage(stageId);
  const person = createPerson({
    name: describeLifeStage(stageId),
    age: minAge,
    sex: group === 'male' ? 'male' : 'female',
    maternalStatus: group === 'pregnancy' || group === 'lactation' ? group : 'none',
    weightKg: null,
    energyKcal: null,
    diet: 'any',
    excludedIngredients: activePerson.excludedIngredients,
    standardId: 'us',
    customTargets: [],
  });
  return {
    ...person,
    origin: 'stage',
    stageId,
    avoidedHazards: [...new Set([...person.avoidedHazards, ...activePerson.avoidedHazards])],
    hiddenGenericIds: activePerson.hiddenGenericIds,
  };
}
