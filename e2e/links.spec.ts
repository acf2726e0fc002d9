import { waitForStoredSetting } from './support/backups';
import { EGG } from './support/catalog';
import { getButton, getHeading, getLinkParams, getTextbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { applyFilters, openRanking } from './support/rankings';

test('a ranking link sets every control', async ({ page }) => {
  await page.goto('/rankings?by=iron&basis=dry&groups=seafood,meat&order=asc');

  await expect(getButton(page, 'Rank by Iron')).toBeVisible();
  await expect(getButton(page, 'Sort order: lowest first')).toBeVisible();
  await expect(page.getByTestId('basis-dry')).toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toContainText(['Seafood', 'Meats']);
});

test('invalid values in a link take their defaults', async ({ page }) => {
  const rows = await openRanking(
    page,
    'by=constructor&basis=wet&groups=rocks&order=up&formula=1&limits=fat:max:NaN&with=a&with=b'
  );

  await expect.poll(() => getLinkParams(page)).toEqual({ by: 'protein', basis: 'eaten' });
  expect(rows[0].name).toBe('Soy protein isolate');
});

test.describe('with a remembered ranking', () => {
  const rememberedParams = {
    by: 'iron',
    basis: 'kcal',
    everyday: '1',
    variants: 'grouped',
    tables: 'home',
  };

  test.beforeEach(async ({ page }) => {
    await openRanking(page, 'by=iron&basis=kcal');
    await applyFilters(page, () => page.getByRole('radio', { name: 'Everyday' }).click());
    await waitForStoredSetting(page, 'rankingView', rememberedParams);
  });

  test('a link without parameters restores it', async ({ page }) => {
    await openRanking(page, '');

    await expect(getButton(page, 'Rank by Iron')).toBeVisible();
    await expect.poll(() => getLinkParams(page)).toEqual(rememberedParams);
  });

  test('a link with parameters resets what it leaves out', async ({ page }) => {
    await openRanking(page, 'by=fiber');

    await expect.poll(() => getLinkParams(page)).toEqual({ by: 'fiber', basis: 'eaten' });
    await expect(page.getByRole('radio', { name: 'Everyday' })).not.toBeChecked();
  });
});

test('an unknown food gets a not-found screen that leads to Search', async ({ page }) => {
  await page.goto('/food/usda-00000');
  await expect(getHeading(page, 'Food not found')).toBeVisible();

  await getButton(page, 'Go to Search').click();

  await expect(getTextbox(page, 'Search foods')).toBeVisible();
});

test('malformed percent-encoding in the path gets a not-found screen', async ({ page }) => {
  await page.goto('/food/%E0%A4%A');

  await expect(getHeading(page, /not found$/)).toBeVisible();
});

test('malformed percent-encoding in one parameter leaves the others in effect', async ({
  page,
}) => {
  await page.goto('/rankings?by=iron&basis=%E0%A4%A&groups=%');

  await expect(getButton(page, 'Rank by Iron')).toBeVisible();
  await expect(page.getByTestId('basis-eaten')).toBeChecked();
});

test('Back from a linked food leads to Rankings', async ({ page }) => {
  await page.goto(`/food/${EGG.id}`);

  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Rank 3,/)).toBeInViewport();
});

test("a link's food group shows at the start of the chips", async ({ page }) => {
  await page.goto('/rankings?groups=grain');
  await expect(page.getByRole('checkbox', { name: 'Grains', checked: true })).toBeInViewport();
});
