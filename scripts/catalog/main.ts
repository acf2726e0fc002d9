import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { CUSTOM_DATA_DIRECTORY, DATA_DIRECTORY, PROJECT_DIRECTORY } from './dataDirectory';
import { describeTables } from './describeTables';
import { listLocalCopies } from './downloadFile';
import { DOWNLOAD_MODES, downloadMissingFile } from './downloadMissingFile';
import { listModuleFiles } from './listModuleFiles';
import { SOURCES } from './sources';
import { listLabelFiles } from './taxonomy/readMapping';
import { updateCatalog } from './updateCatalog';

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
  const remoteFiles = SOURCES.flatMap((source) => source.remoteFiles);
  const mode = CUSTOM_DATA_DIRECTORY ? 'never' : args.download;
  await Promise.all(
    remoteFiles.map((file) =>
      downloadMissingFile({ file, dataDirectory: DATA_DIRECTORY, mode, logMessage: console.log })
    )
  );
  const { tables } = await updateCatalog({
    sources: SOURCES,
    dataDirectory: DATA_DIRECTORY,
    outputDirectory: args.output,
    codeFiles: [...listModuleFiles(module), ...listLabelFiles()],
    isFullEditionRequired: args['require-full'],
    logMessage: console.log,
  });
  const missingFiles = remoteFiles.filter(
    (file) => listLocalCopies([file], DATA_DIRECTORY).length === 0
  );
  console.log(describeTables(tables, missingFiles, CUSTOM_DATA_DIRECTORY));
}

runBuild().catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 1;
});
