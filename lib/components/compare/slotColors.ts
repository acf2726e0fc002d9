import type { Slot } from '@/lib/nutrition/compare/compareView';
import { gradients, type Gradient, type Theme } from '@/lib/theme/themes';

interface SlotPalette {
  bar: Gradient;
  /** White text on it reaches 4.5:1. */
  fill: Gradient;
  /** Each reaches 3:1 on its theme's card. */
  line: { dark: string; light: string };
}

export const SLOT_COLORS: Record<Slot, SlotPalette> = {
  A: {
    bar: gradients.primary,
    fill: gradients.primaryFill,
    line: { dark: '#E060C8', light: '#B02FB0' },
  },
  B: {
    bar: gradients.secondary,
    fill: gradients.secondaryFill,
    line: { dark: '#22A7E6', light: '#1B74C8' },
  },
  C: {
    bar: ['#EAA308', '#FACC15'],
    fill: ['#A16207', '#8F6F04'],
    line: { dark: '#FACC15', light: '#B98500' },
  },
  D: {
    bar: ['#10B981', '#84CC16'],
    fill: ['#047857', '#4D7C0F'],
    line: { dark: '#4ACB62', light: '#16934A' },
  },
  E: {
    bar: ['#EF4444', '#F97316'],
    fill: ['#B91C1C', '#C2410C'],
    line: { dark: '#FB6A3C', light: '#D9401A' },
  },
  F: {
    bar: ['#64748B', '#A8B4C6'],
    fill: ['#475569', '#64748B'],
    line: { dark: '#CBD5E1', light: '#475569' },
  },
};

export function getSlotColor(slot: Slot, theme: Theme): string {
  return SLOT_COLORS[slot].line[theme.isDark ? 'dark' : 'light'];
}
