import type { CompareBasis } from '@/lib/nutrition/compare/compareBasis';
import type { ComparedFood } from '@/lib/nutrition/compare/comparedFood';
import type { Slot } from '@/lib/nutrition/compare/compareView';
import type { Food } from '@/lib/nutrition/food';

export interface SlotContent {
  slot: Slot;
  /** Undefined if the slot is empty or its food is unavailable. */
  food: Food | undefined;
  title: string;
  detail: string;
  /** The food as the current comparison has it, if there is one. */
  compared: ComparedFood | undefined;
}

/** What the layouts for two foods and for more have in common. */
export interface SlotProps {
  /** The basis of each slot's `compared`. */
  basis: CompareBasis;
  onPick: (slot: Slot) => void;
  onEditPortion: (food: ComparedFood) => void;
}

export function getSlotLabel({ slot, food, title }: SlotContent): string {
  return `Food ${slot}: ${food?.name ?? title.toLowerCase()}`;
}
