import type { Formula, FormulaTerm } from './formula';
import type { Basis } from '../basis';
import type { Limit } from '../ranking/limit';

export interface Preset extends Formula {
  summary: string;
  /** The basis that the preset opens on. */
  basis: Basis;
  /** Applied with the preset, and never stored among the user's limits. */
  limits: readonly Limit[];
}

function createTerms(weights: Record<string, number>): FormulaTerm[] {
  return Object.entries(weights).map(([nutrientId, weight]) => ({ nutrientId, weight }));
}

const LOW_SODIUM: Limit = { nutrientId: 'sodium', bound: 'max', amount: 140, basis: 'eaten' };
const MODERATE_SODIUM: Limit = { ...LOW_SODIUM, amount: 600 };
const PROTEIN_SOURCE: Limit = { nutrientId: 'protein', bound: 'min', amount: 5, basis: 'serving' };
const FIBER_DENSE: Limit = { nutrientId: 'fiber', bound: 'min', amount: 1.4, basis: 'kcal' };

export const PRESETS: readonly Preset[] = [
  {
    id: 'clean-eating',
    name: 'Clean Eating',
    summary: 'Rewards fiber and vitamin C. Penalises sodium and estimated added sugars.',
    terms: createTerms({ fiber: 1, 'added-sugars': -0.8, sodium: -0.6, 'vitamin-c': 0.5 }),
    basis: 'serving',
    limits: [LOW_SODIUM],
  },
  {
    id: 'lean-diet',
    name: 'Lean Diet',
    summary: 'Rewards protein. Penalises fat and energy.',
    terms: createTerms({ protein: 1, fat: -0.8, energy: -0.6 }),
    basis: 'eaten',
    limits: [PROTEIN_SOURCE, MODERATE_SODIUM],
  },
  {
    id: 'blood-sugar-care',
    name: 'Blood Sugar Care',
    summary: 'Rewards fiber. Penalises sugars and carbohydrate.',
    terms: createTerms({ fiber: 1, sugars: -1, carbohydrate: -0.6 }),
    basis: 'eaten',
    limits: [FIBER_DENSE],
  },
  {
    id: 'muscle-bulking',
    name: 'Muscle Bulking',
    summary: 'Rewards protein, leucine and energy. Penalises nothing.',
    terms: createTerms({ protein: 1, leucine: 0.6, energy: 0.4 }),
    basis: 'serving',
    limits: [PROTEIN_SOURCE, MODERATE_SODIUM],
  },
  {
    id: 'heart-health',
    name: 'Heart Health (DASH)',
    summary: 'Rewards potassium, magnesium, calcium and fiber. Penalises sodium and saturated fat.',
    terms: createTerms({
      potassium: 0.8,
      magnesium: 0.6,
      calcium: 0.5,
      fiber: 0.6,
      sodium: -1,
      'saturated-fat': -0.8,
    }),
    basis: 'serving',
    limits: [LOW_SODIUM],
  },
];

export function findPreset(id: string): Preset | undefined {
  return PRESETS.find((preset) => preset.id === id);
}

/** Finds a preset or one of `userFormulas`. */
export function findFormula(userFormulas: readonly Formula[], id: string): Formula | undefined {
  return findPreset(id) ?? userFormulas.find((formula) => formula.id === id);
}
