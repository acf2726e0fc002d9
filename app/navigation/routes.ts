import type { NavigatorScreenParams } from '@react-navigation/native';

import type { LinkParams } from '@/lib/nutrition/linkParams';

export type TabName = 'Rankings' | 'Compare' | 'Formulas' | 'Search' | 'Settings';
export type TabParamList = Record<TabName, LinkParams | undefined>;

/** The `formulaId` that opens an empty editor. */
export const NEW_FORMULA_ID = 'new';

/** The `recipeId` that opens an editor filled from the link's parameters. */
export const NEW_RECIPE_ID = 'new';

/** The `recordId` that opens a label form for a new food, with a `name` or as a `copy` of a food. */
export const NEW_FOOD_ID = 'new';

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Food: LinkParams & { foodId: string };
  Ranking: LinkParams | undefined;
  Comparison: LinkParams | undefined;
  Formula: { formulaId: string };
  OwnFood: LinkParams & { recordId: string };
  Recipe: LinkParams & { recipeId: string };
  Profile: undefined;
  NewProfile: undefined;
  EditProfile: undefined;
  HiddenFoods: undefined;
  Privacy: undefined;
  NotFound: undefined;
};
