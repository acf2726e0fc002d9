/** One hue for each food group. Each reaches 3:1 on its own tint over a card. */
export const GROUP_COLORS = {
  vegetable: { dark: '#4ADE80', light: '#15803D' },
  fruit: { dark: '#F472B6', light: '#DB2777' },
  meat: { dark: '#F87171', light: '#DC2626' },
  seafood: { dark: '#22D3EE', light: '#0E7490' },
  dairy: { dark: '#93B4FD', light: '#2563EB' },
  nut: { dark: '#FB923C', light: '#C2410C' },
  grain: { dark: '#FACC15', light: '#A16207' },
  other: { dark: '#C4B5FD', light: '#7C3AED' },
} as const;
