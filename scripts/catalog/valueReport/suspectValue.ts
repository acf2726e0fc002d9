import type { SourceFood } from '../source';

export interface CheckedFood extends Pick<
  SourceFood,
  'name' | 'genericId' | 'formTags' | 'contains' | 'values'
> {
  id: string;
}

export interface SuspectValue {
  food: CheckedFood;
  nutrientId: string;
  check:
    | 'high outlier'
    | 'low outlier'
    | 'above its total'
    | 'below its parts'
    | 'mass balance'
    | 'energy balance';
  /** The amount per 100 g that would satisfy the check. */
  expectedAmount: number;
}
