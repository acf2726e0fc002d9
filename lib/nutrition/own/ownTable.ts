import type { Food } from '../food';
import { joinDetails } from '../joinDetails';

/** The `tableId` of the user's foods and recipes. */
export const OWN_TABLE_ID = 'own';

export const OWN_TABLE = { id: OWN_TABLE_ID, shortName: 'Mine' };

export function formatOwnFoodId(recordId: string): string {
  return `${OWN_TABLE_ID}-${recordId}`;
}

export function isOwnFood(food: Pick<Food, 'tableId'>): boolean {
  return food.tableId === OWN_TABLE_ID;
}

/** Returns the subtitle, led by "Mine" for the user's food. It is for lists that have no badge. */
export function getMarkedSubtitle(food: Pick<Food, 'tableId' | 'subtitle'>): string {
  return joinDetails([isOwnFood(food) && OWN_TABLE.shortName, food.subtitle]);
}
