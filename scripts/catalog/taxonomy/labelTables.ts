import { COUNTRIES } from '@/lib/nutrition/table';

import { labelMappedRecord, labelUnmappedRecord } from './labelRecord';
import { listEverydayForms } from './listEverydayForms';
import { readMapping } from './readMapping';
import { resolveDuplicateSubtitles } from './resolveDuplicateSubtitles';
import { readErrata, withholdErrata } from './withholdErrata';
import type { SourceFood, SourceRecord, SourceTable } from '../source';

/** Joins each record with its labels, and withholds its errata. */
export function labelTables(
  tables: readonly SourceTable<SourceRecord>[],
  labelDirectory?: string
): SourceTable[] {
  const errata = readErrata(labelDirectory);
  const mappings = tables.map(({ details }) => readMapping(details.id, labelDirectory));
  const everydayForms = new Set(
    COUNTRIES.flatMap((country) => {
      const forms = mappings
        .filter((_, tableIndex) => tables[tableIndex].details.country === country)
        .flatMap((mapping) => [...mapping.values()]);
      return listEverydayForms(forms, country);
    })
  );

  return tables.map((table, tableIndex) => {
    const foods = table.foods.map((record): SourceFood => {
      const foodId = `${table.details.id}-${record.sourceCode}`;
      const form = mappings[tableIndex].get(record.sourceCode);
      const labels = form
        ? labelMappedRecord(record, form, table.details.country)
        : labelUnmappedRecord(record, foodId);
      return {
        ...record,
        ...labels,
        ...withholdErrata(record.values, errata.get(foodId) ?? []),
        isEveryday: form !== undefined && everydayForms.has(form),
      };
    });
    return { ...table, foods: resolveDuplicateSubtitles(foods) };
  });
}
