import type { SortOrder } from './rankingView';

export interface NamedRatio {
  id: string;
  perId: string;
  /** The direction in which the ratio is usually wanted. */
  order: SortOrder;
  summary: string;
}

export const NAMED_RATIOS: readonly NamedRatio[] = [
  {
    id: 'phosphorus',
    perId: 'protein',
    order: 'asc',
    summary: 'The phosphorus that comes with each gram of protein. Kidney diets look for less.',
  },
  {
    id: 'sodium',
    perId: 'potassium',
    order: 'asc',
    summary: 'Below 1, a food has more potassium than sodium, which suits blood pressure.',
  },
  {
    id: 'omega-6',
    perId: 'omega-3',
    order: 'asc',
    summary: 'The balance of the two families of essential fats. Lower means more omega-3.',
  },
  {
    id: 'leucine',
    perId: 'protein',
    order: 'desc',
    summary: 'The share of a food’s protein that is leucine, which signals muscle to grow.',
  },
  {
    id: 'calcium',
    perId: 'phosphorus',
    order: 'desc',
    summary: 'The balance of the two minerals in bone. Above 1, a food has more calcium.',
  },
  {
    id: 'fiber',
    perId: 'carbohydrate',
    order: 'desc',
    summary: 'The share of a food’s carbohydrate that is fiber. Whole wheat has over 0.1.',
  },
];

export function findNamedRatio(id: string, perId: string): NamedRatio | undefined {
  return NAMED_RATIOS.find((ratio) => ratio.id === id && ratio.perId === perId);
}
