import type { Slot } from '@/lib/nutrition/compare/compareView';
import { gradients, type Gradient } from '@/lib/theme/themes';

export const SLOT_COLORS: Record<Slot, { bar: Gradient; fill: Gradient }> = {
  A: { bar: gradients.primary, fill: gradients.primaryFill },
  B: { bar: gradients.secondary, fill: gradients.secondaryFill },
};
