import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

export function getButton(scope: Scope, name: Name): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope: Scope, name: Name): Locator {
  return scope.getByRole('heading', { name, exact: true });
}

export function getTextbox(scope: Scope, name: Name): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getDialog(page: Page, name: Name): Locator {
  return page.getByRole('dialog', { name, exact: true });
}

export function getLinkParams(page: Page): Record<string, string> {
  return Object.fromEntries(new URL(page.url()).searchParams);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Searches the open nutrient picker for `name` and selects it. */
export async function selectNutrient(page: Page, name: string): Promise<void> {
  await getTextbox(page, 'Search nutrients').fill(name);
  await getButton(page, new RegExp(`^${name}, (.+, )?[\\d,]+ foods$`)).click();
}

/** Searches the open food list for `food` and selects it. */
export async function selectFood(page: Page, food: { id: string; name: string }): Promise<void> {
  await getTextbox(page, 'Search foods').fill(food.name);
  await page.getByTestId(`search-row-${food.id}`).click();
}
