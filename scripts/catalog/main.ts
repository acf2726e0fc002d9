import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { describeTables } from './describeTables';
import { DOWNLOAD_MODES, downloadMissingFile } from './downloadMissingFile';
import { listModuleFiles } from './listModuleFiles';
import { SOURCES } from './sources';
import { updateCatalog } from './updateCatalog';
import { USDA_ARCHIVE } from './usda/usdaArchive';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..', '..');

const argumentsSchema = z.object({
  download: z.enum(DOWNLOAD_MODES).default('never'),
  output: z
    .string()
    .min(1)
    .default(path.join(PROJECT_DIRECTORY, 'assets', 'catalog')),
  'require-full': z.boolean().default(false),
});

function parseArguments(): z.infer<typeof argumentsSchema> {
  const { values } = parseArgs({
    options: {
      download: { type: 'string' },
      output: { type: 'string' },
      'require-full': { type: 'boolean' },
    },
  });
  return argumentsSchema.parse(values);
}

async function runBuild(): Promise<void> {
  const args = parseArguments();
  const customDataDirectory = process.env.FOOD_DATA_DIR || undefined;
  const dataDirectory = customDataDirectory ?? path.join(PROJECT_DIRECTORY, 'data');

  await downloadMissingFile({
    file: USDA_ARCHIVE,
    dataDirectory,
    // FOOD_DATA_DIR may be read-only.
    mode: customDataDirectory ? 'never' : args.download,
    logMessage: console.log,
  });
  const { tables } = await updateCatalog({
    sources: SOURCES,
    dataDirectory,
    outputDirectory: args.output,
    codeFiles: listModuleFiles(module),
    isFullEditionRequired: args['require-full'],
    logMessage: console.log,
  });
  console.log(describeTables(tables, customDataDirectory));
}

runBuild().catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 1;
});
