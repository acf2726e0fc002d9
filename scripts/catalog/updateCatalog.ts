import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { UNMAPPED_FAMILY } from '@/lib/nutrition/families';
import type { CatalogDetails, TableDetails } from '@/lib/nutrition/table';

import { computeSha256 } from './computeSha256';
import { buildDatabase } from './database/buildDatabase';
import { readTables } from './readTables';
import type { Source } from './source';
import { createValueReport } from './valueReport/createValueReport';
import { writeFileAtomically } from './writeFileAtomically';

export interface CatalogOptions {
  sources: readonly Source[];
  dataDirectory: string;
  outputDirectory: string;
  /** The build's own code and labels. A change in any of these files makes the catalog stale. */
  codeFiles: readonly string[];
  isFullEditionRequired: boolean;
  logMessage: (message: string) => void;
}

/** Writes the database, its manifest and the value report, unless they are up to date. */
export async function updateCatalog(options: CatalogOptions): Promise<CatalogDetails> {
  const { sources, dataDirectory, outputDirectory, isFullEditionRequired, logMessage } = options;
  const databasePath = path.join(outputDirectory, 'catalog.db');
  const manifestPath = path.join(outputDirectory, 'manifest.json');
  const reportPath = path.join(outputDirectory, 'suspect-values.csv');
  const stampPath = path.join(outputDirectory, 'build.stamp');

  const inputFiles = sources.flatMap((source) => source.listInputFiles(dataDirectory));
  const inputHash = hashFiles([...options.codeFiles, ...inputFiles]);
  // The stamp covers the outputs too, so a modified output or an interrupted build is stale.
  const computeStamp = (): string => `${inputHash} ${hashFiles([databasePath, manifestPath])}\n`;

  const hasOutputs = [databasePath, manifestPath, reportPath, stampPath].every(existsSync);
  if (hasOutputs && readFileSync(stampPath, 'utf8') === computeStamp()) {
    const details: CatalogDetails = JSON.parse(readFileSync(manifestPath, 'utf8'));
    if (isFullEditionRequired) assertFullEditions(details.tables);
    logMessage('The food catalogue is up to date.');
    return details;
  }

  logMessage('[1/3] Reading the food tables');
  const tables = await readTables(sources, dataDirectory);
  if (isFullEditionRequired) assertFullEditions(tables.map((table) => table.details));
  const unmappedCount = tables
    .flatMap((table) => table.foods)
    .filter((food) => food.family === UNMAPPED_FAMILY).length;
  logMessage(`      Food codes without a mapping: ${unmappedCount}`);
  const { impossibleCount, outlierCount, csv } = createValueReport(tables);
  writeFileAtomically(reportPath, csv);
  logMessage(
    `      Suspect values: ${impossibleCount} impossible, ${outlierCount} outliers (${reportPath})`
  );

  logMessage('[2/3] Building the database and search index');
  const { bytes, details } = await buildDatabase(tables);

  logMessage(`[3/3] Writing ${databasePath} (${(bytes.length / 1_000_000).toFixed(1)} MB)`);
  writeFileAtomically(databasePath, bytes);
  writeFileAtomically(manifestPath, `${JSON.stringify(details, null, 2)}\n`);
  writeFileAtomically(stampPath, computeStamp());
  return details;
}

function hashFiles(filePaths: readonly string[]): string {
  return computeSha256(filePaths.map((filePath) => computeSha256(readFileSync(filePath))).join());
}

function assertFullEditions(tables: readonly TableDetails[]): void {
  const table = tables.find(({ isFullEdition }) => !isFullEdition);
  if (table) {
    throw new Error(
      `--require-full rejects ${table.shortName} ${table.edition}. Run \`npm run catalog\` to get the full edition.`
    );
  }
}
