import { getNutrient } from '@/lib/nutrition/nutrientNames';
import type { EnergyUnit } from '@/lib/nutrition/units';
import { yieldToEventLoop } from '@/lib/scheduling/yieldToEventLoop';

import {
  createNutrientColumn,
  FOOD_COLUMNS,
  listEstimateColumns,
  listLowerBoundColumns,
  listWeightColumns,
} from './dataColumns';
import {
  listSelectedColumns,
  type DataColumn,
  type DataRequest,
  type DataRow,
  type DataSelection,
} from './dataRequest';
import {
  loadAmounts,
  type AmountReader,
  type AmountSource,
  type ProgressMonitor,
} from './loadAmounts';
import { formatCsvHeader, formatCsvRows, type CsvFormat } from '../formatCsv';

/** Formatting yields after this long, which leaves time in each frame for touches and drawing. */
const TIME_SLICE_MS = 10;
/** The clock is read after this many cells. */
const BATCH_CELL_COUNT = 400;
/** The approximate share of a large export's time that its queries take. */
const LOADING_FRACTION = 0.2;

export interface DataExportJob {
  source: AmountSource;
  request: DataRequest;
  selection: DataSelection;
  energyUnit: EnergyUnit;
  format: CsvFormat;
}

async function loadColumns(
  { source, request, selection, energyUnit }: DataExportJob,
  rows: readonly DataRow[],
  monitor: ProgressMonitor
): Promise<DataColumn[]> {
  const nutrients = source.nutrients();
  const keys = listSelectedColumns(request, selection, nutrients);
  const bases = keys.map((key) => key.basis);
  const nutrientIds = new Set(keys.map((key) => key.nutrientId));
  if (bases.includes('protein')) nutrientIds.add('protein');
  if (bases.includes('dry')) nutrientIds.add('water');
  const foodIds = rows.map((row) => row.food.id);
  const amounts = await loadAmounts(source, foodIds, [...nutrientIds], monitor);
  const listNutrientColumns = (readAmount: AmountReader): DataColumn[] =>
    keys.map(({ nutrientId, basis }) =>
      createNutrientColumn(getNutrient(nutrients, nutrientId), basis, energyUnit, readAmount)
    );
  return [
    ...FOOD_COLUMNS,
    ...(request.extraColumns ?? []),
    ...listNutrientColumns(amounts.readAmount),
    ...listWeightColumns(bases, amounts.readAmount),
    ...listEstimateColumns(rows, amounts, [...nutrientIds]),
    ...listLowerBoundColumns(rows, amounts, listNutrientColumns),
  ];
}

/** Passes the file to `appendText` in parts. Stops early, with an incomplete file, if aborted. */
export async function writeDataCsv(
  job: DataExportJob,
  appendText: (text: string) => void,
  { signal, onProgress }: ProgressMonitor
): Promise<void> {
  const rows = job.request.listRows();
  const columns = await loadColumns(job, rows, {
    signal,
    onProgress: (fraction) => onProgress(fraction * LOADING_FRACTION),
  });
  const header = columns.map((column) => column.name);
  appendText(formatCsvHeader(header, job.format));

  const batchSize = Math.ceil(BATCH_CELL_COUNT / columns.length);
  let writtenCount = 0;
  while (writtenCount < rows.length && !signal.aborted) {
    const deadline = performance.now() + TIME_SLICE_MS;
    const lines: string[] = [];
    do {
      const batch = rows.slice(writtenCount, writtenCount + batchSize);
      const records = batch.map((row) => columns.map((column) => column.getCell(row)));
      lines.push(formatCsvRows(records, job.format));
      writtenCount += batch.length;
    } while (writtenCount < rows.length && performance.now() < deadline);
    appendText(lines.join(''));
    onProgress(LOADING_FRACTION + (1 - LOADING_FRACTION) * (writtenCount / rows.length));
    await yieldToEventLoop();
  }
}
