import type { Person } from '../person/person';
import type { Country } from '../table';
import { createPersonalTarget, type TargetDefaults } from './rankingTarget';
import type { RankingTarget } from './rankingView';

/** A plain question, answered by a ranking of everyday foods. */
export interface Question {
  title: string;
  target: RankingTarget;
  /** Undefined where the target's own defaults answer the question. */
  defaults?: TargetDefaults;
  /** Set if only this country's tables have the values that the answer needs. */
  country?: Country;
  /** Set if it is asked only of people whose targets have one of these origins. */
  origins?: readonly Person['origin'][];
}

/** Per serving, a sandwich or a ready meal would outrank every food that it is made from. */
const SHOPPING_DEFAULTS: TargetDefaults = {
  basis: 'serving',
  order: 'desc',
  isEveryday: true,
  basicOnly: true,
};

function createNutrientQuestion(title: string, id: string, overrides?: TargetDefaults): Question {
  const defaults = { ...SHOPPING_DEFAULTS, ...overrides };
  return { title, target: { kind: 'nutrient', id }, defaults };
}

export const QUESTIONS = {
  'for-you': {
    title: 'Best for you',
    target: createPersonalTarget([]),
    origins: ['profile', 'stage'],
  },
  'all-round': {
    title: 'Best all-round',
    target: { kind: 'score', id: 'nrf' },
    defaults: { order: 'desc', isEveryday: true },
    country: 'US',
    origins: ['default'],
  },
  // NRF9.3 needs vitamin A in IU, which Korea's table lacks.
  'all-round-korea': {
    title: 'Best all-round',
    target: createPersonalTarget([]),
    country: 'KR',
    origins: ['default'],
  },
  'lean-protein': createNutrientQuestion('Most protein for the calories', 'protein', {
    basis: 'kcal',
  }),
  iron: createNutrientQuestion('More iron', 'iron', { hideFortified: true }),
  bones: createNutrientQuestion('Strong bones', 'calcium'),
  fiber: createNutrientQuestion('More fiber', 'fiber'),
  heart: { title: 'A healthy heart', target: { kind: 'formula', id: 'heart-health' } },
  muscle: createNutrientQuestion('Build muscle', 'protein'),
  'blood-sugar': {
    title: 'Steady blood sugar',
    target: { kind: 'formula', id: 'blood-sugar-care' },
  },
  'vitamin-c': createNutrientQuestion('More vitamin C', 'vitamin-c'),
  'omega-3': createNutrientQuestion('More omega-3', 'epa-dha'),
} satisfies Record<string, Question>;

export type QuestionId = keyof typeof QUESTIONS;
