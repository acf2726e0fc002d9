import { SAMPLE_TABLE } from '@/dev/sampleTable';
import { extendRepository } from '@/lib/catalog/extendRepository';
import { STORED_FOOD_FIELDS } from '@/lib/catalog/schema';
import { createSqliteFoodRepository } from '@/lib/catalog/sqliteFoodRepository';
import { createOwnFoodLayer } from '@/lib/nutrition/own/createOwnFoodLayer';
import { createLayerList } from '@/lib/nutrition/own/foodLayer';
import { INITIAL_VIEW } from '@/lib/nutrition/ranking/rankingView';
import { createCatalog } from '@/lib/state/createCatalog';
import { buildDatabase } from '@/scripts/catalog/database/buildDatabase';
import { mergeFoods } from '@/scripts/catalog/database/mergeFoods';

import { createOwnFood } from '../ownFoods/createOwnFood';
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

describe('a layer of the user’s foods', () => {
  const createLayer = () => createOwnFoodLayer([createOwnFood('Zucchini bar', { protein: 5 })], []);

  it('describes no food for the first ranking', async () => {
    const layer = createLayer();
    const describeFoodSpy = jest.spyOn(layer, 'describeFood');
    await loadRanking(extendRepository(await openBuiltCatalog(), layer), INITIAL_VIEW);
    expect(describeFoodSpy).not.toHaveBeenCalled();
  });

  it.each(STORED_FOOD_FIELDS)('has the same %s in its field as in its food', (key) => {
    const foods = createLayerList(createLayer(), 7);
    expect(foods.getField(key).readValue(0)).toBe(foods.get(0)[key]);
  });
});
