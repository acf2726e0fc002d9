import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';

export async function downloadFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  const text = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), text };
}

export async function exportCsv(page: Page, delimiter = ',') {
  await page.getByTestId('export-menu').filter({ visible: true }).click();
  const file = await downloadFile(page.getByTestId('export-csv'));
  const options = { delimiter, header: true, skipEmptyLines: true };
  const { data, errors, meta } = Papa.parse<Record<string, string>>(file.text, options);
  expect(errors).toEqual([]);
  return { ...file, header: meta.fields, records: data };
}
