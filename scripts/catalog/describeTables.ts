import path from 'node:path';

import type { TableDetails } from '@/lib/nutrition/table';

import { USDA_ARCHIVE } from './usda/usdaArchive';

/** Returns the terminal summary. `customDataDirectory` is the value of FOOD_DATA_DIR, if set. */
export function describeTables(
  tables: readonly TableDetails[],
  customDataDirectory?: string
): string {
  const lines = tables.map(
    ({ shortName, edition, foodCount, nutrientCount }) =>
      `${shortName} ${edition}: ${foodCount.toLocaleString('en-US')} foods, ${nutrientCount} nutrients`
  );
  if (tables.some((table) => !table.isFullEdition)) {
    const archivePath = path.join(customDataDirectory ?? 'data', USDA_ARCHIVE.fileName);
    const condition = customDataDirectory ? 'online and with FOOD_DATA_DIR unset' : 'online';
    lines.push(
      `To get the full edition, run \`npm run catalog\` while ${condition},`,
      `or save ${USDA_ARCHIVE.url} as ${archivePath} and run it again.`
    );
  }
  return lines.join('\n');
}
