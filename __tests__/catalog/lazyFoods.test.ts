import { SAMPLE_TABLE } from '@/dev/sampleTable';
import { createSqliteFoodRepository } from '@/lib/catalog/sqliteFoodRepository';
import { INITIAL_VIEW } from '@/lib/nutrition/ranking/rankingView';
import { createCatalog } from '@/lib/state/createCatalog';
import { buildDatabase } from '@/scripts/catalog/database/buildDatabase';
import { mergeFoods } from '@/scripts/catalog/database/mergeFoods';

import { openBuiltCatalog } from '../support/builtCatalog';
import { loadRanking } from '../support/loadViews';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

it('reads each food as the build wrote it', async () => {
  const { bytes } = await buildDatabase([SAMPLE_TABLE]);
  const repository = await createSqliteFoodRepository(await openSqlJsDatabase(bytes));
  expect(mergeFoods([SAMPLE_TABLE])).toMatchObject(repository.listFoods());
});

it('creates no food object to open the catalog and compute the first ranking', async () => {
  const repository = await openBuiltCatalog();
  const getFoodSpy = jest.spyOn(repository.foods, 'get');
  createCatalog(repository);
  await loadRanking(repository, INITIAL_VIEW);
  expect(getFoodSpy).not.toHaveBeenCalled();
});
