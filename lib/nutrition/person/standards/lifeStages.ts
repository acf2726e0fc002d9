import { loadIntakeTable } from './intakeTable';
import { parseOption } from '../../linkParams';
import type { ProfileDraft } from '../profile';

const GROUP_NAMES = {
  child: 'Child',
  male: 'Male',
  female: 'Female',
  pregnancy: 'Pregnant',
  lactation: 'Breastfeeding',
};

export type StageDetails = Pick<ProfileDraft, 'age' | 'sex' | 'maternalStatus'>;

interface LifeStage {
  group: keyof typeof GROUP_NAMES;
  minAge: number;
  /** Inclusive. Infinity for the oldest band. */
  maxAge: number;
}

/** Splits an id of an intake table, such as "pregnancy-19-30" or "male-71". */
export function parseLifeStage(stageId: string): LifeStage {
  const [group, minAge, maxAge = Infinity] = stageId.split('-');
  return { group: group as LifeStage['group'], minAge: Number(minAge), maxAge: Number(maxAge) };
}

/** Returns text such as "Pregnant, 19–30". */
export function describeLifeStage(stageId: string): string {
  const { group, minAge, maxAge } = parseLifeStage(stageId);
  if (maxAge === Infinity) return `${GROUP_NAMES[group]}, ${minAge}+`;
  return `${GROUP_NAMES[group]}, ${minAge === maxAge ? `age ${minAge}` : `${minAge}–${maxAge}`}`;
}

/** Returns −1 if none of `stageIds` covers the profile. */
export function findStageIndex(
  stageIds: readonly string[],
  { age, sex, maternalStatus }: StageDetails
): number {
  const groups = maternalStatus === 'none' ? ['child', sex] : [maternalStatus];
  return stageIds
    .map(parseLifeStage)
    .findIndex(
      ({ group, minAge, maxAge }) => groups.includes(group) && age >= minAge && age <= maxAge
    );
}

/** Parses a link's `stage` parameter, which names a US life stage. */
export function parseStageParam(text: string): string | undefined {
  return parseOption(text, loadIntakeTable('us').lifeStages);
}
