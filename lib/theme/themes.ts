export type Gradient = readonly [start: string, end: string];

/** Text colours. Each reaches 4.5:1 on every surface, and on its own tint. */
export type Tone = 'strong' | 'body' | 'muted' | 'accent' | 'good' | 'caution' | 'bad' | 'onAccent';

export interface Theme {
  isDark: boolean;
  screen: string;
  field: string;
  card: string;
  raised: string;
  hairline: string;
  outline: string;
  accentFill: string;
  backdrop: string;
  ripple: string;
  text: Record<Tone, string>;
}

export const gradients = {
  primary: ['#8B5CF6', '#EC4899'],
  secondary: ['#3B82F6', '#06B6D4'],
  /** Darker, so that white text on them reaches 4.5:1. */
  primaryFill: ['#7C3AED', '#DB2777'],
  secondaryFill: ['#2563EB', '#0E7490'],
  negative: ['#EF4444', '#F59E0B'],
} as const satisfies Record<string, Gradient>;

export const medalColors = {
  gold: '#FBBF24',
  silver: '#CBD5E1',
  bronze: '#E09A62',
  rim: 'rgba(255, 255, 255, 0.4)',
  text: '#0F1419',
} as const;

export const compositionColors = {
  water: '#38BDF8',
  protein: '#8B5CF6',
  carbohydrate: '#F59E0B',
  fat: '#EC4899',
  other: '#94A3B8',
} as const;

export const DARK_THEME: Theme = {
  isDark: true,
  screen: '#0F1419',
  field: '#1A1F2E',
  card: '#1E2330',
  raised: '#252B3A',
  hairline: '#1F2937',
  outline: '#374151',
  accentFill: '#8B5CF6',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  ripple: 'rgba(255, 255, 255, 0.14)',
  text: {
    strong: '#FFFFFF',
    body: '#E5E7EB',
    muted: '#9CA3AF',
    accent: '#A78BFA',
    good: '#10B981',
    caution: '#F59E0B',
    bad: '#F87171',
    onAccent: '#FFFFFF',
  },
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  screen: '#F6F7FB',
  field: '#FFFFFF',
  card: '#FFFFFF',
  raised: '#E9EBF3',
  hairline: '#E5E7EB',
  outline: '#CBD0DA',
  accentFill: '#7C3AED',
  backdrop: 'rgba(15, 20, 25, 0.45)',
  ripple: 'rgba(15, 20, 25, 0.12)',
  text: {
    strong: '#0F1419',
    body: '#374151',
    muted: '#5B6472',
    accent: '#6D28D9',
    good: '#046C4E',
    caution: '#92400E',
    bad: '#B91C1C',
    onAccent: '#FFFFFF',
  },
};

/** Returns a six-digit hex colour at 12% opacity. */
export function getTint(hexColor: string): string {
  return `${hexColor}1F`;
}
