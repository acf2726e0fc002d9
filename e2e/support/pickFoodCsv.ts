import type { Page } from '@playwright/test';

/** From My foods, picks a CSV file that holds `text`. */
export async function pickFoodCsv(page: Page, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('import-foods').click(),
  ]);
  const buffer = Buffer.from(text);
  await fileChooser.setFiles({ name: 'foods.csv', mimeType: 'text/csv', buffer });
}
