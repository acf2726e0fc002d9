/**
 * Follows FDA/EPA, Advice about Eating Fish (2021); FDA, Food Safety for Pregnant Women, Their
 * Unborn Babies, and Children Under Five; and the NHS's lists of foods to avoid. The advice on
 * caffeinated drinks and energy drinks comes from secondary reports of UK advice and label warnings.
 */
import type { ProfileDraft } from './profile';
import { HAZARDS, type Hazard } from '../foodLabels';

const RISK_GROUP_TESTS = {
  pregnancy: ({ maternalStatus }) => maternalStatus === 'pregnancy',
  lactation: ({ maternalStatus }) => maternalStatus === 'lactation',
  'under-5': ({ age }) => age < 5,
  'under-16': ({ age }) => age < 16,
} satisfies Record<string, (profile: ProfileDraft) => boolean>;

interface HazardAdvice {
  /** For use inside a sentence. */
  name: string;
  reason: string;
  riskGroups: readonly (keyof typeof RISK_GROUP_TESTS)[];
}

const MIN_DRINKING_AGE = 21;

function createInfectionAdvice(name: string, reason: string): HazardAdvice {
  return { name, reason, riskGroups: ['pregnancy', 'under-5'] };
}

export const HAZARD_ADVICE: Record<Hazard, HazardAdvice> = {
  'high-mercury': {
    name: 'high-mercury seafood',
    reason: 'Mercury can harm a developing brain.',
    riskGroups: ['pregnancy', 'lactation', 'under-16'],
  },
  liver: {
    name: 'liver',
    reason: 'So much vitamin A can harm an unborn baby.',
    riskGroups: ['pregnancy'],
  },
  'raw-meat': createInfectionAdvice(
    'raw meat',
    'It can carry bacteria and parasites until it is cooked through.'
  ),
  'raw-seafood': createInfectionAdvice(
    'raw or cured seafood',
    'It can carry listeria and parasites until it is cooked through.'
  ),
  'raw-egg': createInfectionAdvice(
    'raw or runny egg',
    'It can carry salmonella unless it is pasteurised.'
  ),
  'raw-sprouts': createInfectionAdvice(
    'raw sprouts',
    'They can carry bacteria that washing does not remove.'
  ),
  'soft-cheese': createInfectionAdvice(
    'soft cheese',
    'Mould-ripened, blue and unpasteurised kinds can carry listeria.'
  ),
  unpasteurised: createInfectionAdvice(
    'unpasteurised food',
    'This is often sold unpasteurised, and can then carry bacteria.'
  ),
  'deli-meat': createInfectionAdvice(
    'deli or cured meat',
    'It can carry listeria unless it is heated until it steams.'
  ),
  pate: { name: 'pâté', reason: 'It can carry listeria.', riskGroups: ['pregnancy'] },
  game: { name: 'game', reason: 'It can hold lead from shot.', riskGroups: ['pregnancy'] },
  'whole-nuts': {
    name: 'whole nuts',
    reason: 'A child under 5 can choke on them unless they are ground.',
    riskGroups: ['under-5'],
  },
  'rice-drink': {
    name: 'rice drinks',
    reason: 'They can hold too much arsenic for a child under 5.',
    riskGroups: ['under-5'],
  },
  'caffeinated-drink': {
    name: 'coffee, tea or cola',
    reason: 'Most kinds have caffeine, which is not for a child under 5.',
    riskGroups: ['under-5'],
  },
  'energy-drink': {
    name: 'energy drinks',
    reason: 'They have too much caffeine for children, pregnancy or breastfeeding.',
    riskGroups: ['pregnancy', 'lactation', 'under-16'],
  },
};

export function listAvoidedHazards(profile: ProfileDraft): Hazard[] {
  return HAZARDS.filter((hazard) =>
    HAZARD_ADVICE[hazard].riskGroups.some((group) => RISK_GROUP_TESTS[group](profile))
  );
}

export function mustAvoidAlcohol({ age, maternalStatus }: ProfileDraft): boolean {
  return age < MIN_DRINKING_AGE || maternalStatus === 'pregnancy';
}
