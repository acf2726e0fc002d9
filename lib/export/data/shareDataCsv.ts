import { describeCompareBasis } from '@/lib/nutrition/compare/compareBasis';

import { createBaseName } from '../createBaseName';
import { createFileWriter } from '../shareFile';
import type { ProgressMonitor } from './loadAmounts';
import { writeDataCsv, type DataExportJob } from './writeDataCsv';

/** Writes the full-data file and shares it. After an abort or a failed write, no file remains. */
export async function shareDataCsv(
  job: DataExportJob,
  date: Date,
  monitor: ProgressMonitor
): Promise<void> {
  const basisText = describeCompareBasis(job.selection.basis, job.energyUnit);
  const baseName = createBaseName(['all data', ...job.request.nameParts, basisText], date);
  const writer = createFileWriter({ baseName, type: 'csv' });
  try {
    await writeDataCsv(job, writer.appendText, monitor);
  } catch (error) {
    writer.discardFile();
    throw error;
  }
  if (monitor.signal.aborted) writer.discardFile();
  else await writer.shareFile();
}
