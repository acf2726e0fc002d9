import {
  describeFullEdition,
  describeKoreanTable,
  describeSurveyTable,
} from '../support/builtCatalog';
import { listErrataKeys } from '../support/listErrataKeys';
import { queryCatalog } from '../support/queryCatalog';

for (const [tableId, describeTable] of [
  ['usda', describeFullEdition],
  ['fndds', describeSurveyTable],
  ['rda', describeKoreanTable],
] as const) {
  describeTable(`the errata of ${tableId}`, () => {
    test('each match one source value', async () => {
      const rows = await queryCatalog<{ erratumKey: string }>(
        `SELECT food.id || ' ' || json_extract(value, '$[0]') AS erratumKey
         FROM food, json_each(withheld_values) WHERE table_id = ?`,
        [tableId]
      );
      expect(rows.map((row) => row.erratumKey).sort()).toEqual(listErrataKeys(tableId).sort());
    });
  });
}
