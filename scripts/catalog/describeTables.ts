import path from 'node:path';

import type { TableDetails } from '@/lib/nutrition/table';

import type { RemoteFile } from './downloadFile';

/** Returns the terminal summary. `customDataDirectory` is the value of FOOD_DATA_DIR, if set. */
export function describeTables(
  tables: readonly TableDetails[],
  missingFiles: readonly RemoteFile[],
  customDataDirectory?: string
): string {
  const lines = tables.map(
    ({ shortName, edition, foodCount, nutrientCount }) =>
      `${shortName} ${edition}: ${foodCount.toLocaleString('en-US')} foods, ${nutrientCount} nutrients`
  );
  if (missingFiles.length > 0) {
    const condition = customDataDirectory ? 'online and with FOOD_DATA_DIR unset' : 'online';
    lines.push(
      `Built without ${missingFiles.map((file) => file.description).join(', ')}.`,
      `To add them, run \`npm run catalog\` while ${condition}, or save these and run it again:`,
      ...missingFiles.map(
        ({ url, fileName }) => `  ${url} as ${path.join(customDataDirectory ?? 'data', fileName)}`
      )
    );
  }
  return lines.join('\n');
}
