import type { Page } from '@playwright/test';

import { CHART_STATES } from './states/chartStates';
import { COMPARE_STATES } from './states/compareStates';
import { FOOD_STATES } from './states/foodStates';
import { OWN_FOOD_STATES } from './states/ownFoodStates';
import { PROFILE_STATES } from './states/profileStates';
import { RANKING_STATES } from './states/rankingStates';
import { RECIPE_STATES } from './states/recipeStates';
import { USER_DATA_STATES } from './states/userDataStates';

export const STATE_VISITORS = {
  ...RANKING_STATES,
  ...CHART_STATES,
  ...FOOD_STATES,
  ...COMPARE_STATES,
  ...PROFILE_STATES,
  ...OWN_FOOD_STATES,
  ...RECIPE_STATES,
  ...USER_DATA_STATES,
};

export async function waitForState(page: Page, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}
