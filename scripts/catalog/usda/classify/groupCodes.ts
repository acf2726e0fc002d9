/** SR28's food group codes. */
export const GROUP = {
  dairy: '0100',
  spices: '0200',
  baby: '0300',
  fats: '0400',
  poultry: '0500',
  soups: '0600',
  sausages: '0700',
  cereals: '0800',
  fruit: '0900',
  pork: '1000',
  vegetables: '1100',
  nuts: '1200',
  beef: '1300',
  beverages: '1400',
  seafood: '1500',
  legumes: '1600',
  lambAndGame: '1700',
  baked: '1800',
  sweets: '1900',
  grains: '2000',
  fastFood: '2100',
  meals: '2200',
  snacks: '2500',
  indigenous: '3500',
  restaurant: '3600',
} as const;

export const BUTCHER_GROUPS: readonly string[] = [
  GROUP.poultry,
  GROUP.pork,
  GROUP.beef,
  GROUP.lambAndGame,
];

export const PRODUCE_GROUPS: readonly string[] = [GROUP.fruit, GROUP.vegetables];
