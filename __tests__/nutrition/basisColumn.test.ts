import { createMemoryFoodRepository } from '@/dev/memoryFoodRepository';
import { SAMPLE_TABLE } from '@/dev/sampleTable';
import { BASES, convertToBasis } from '@/lib/nutrition/basis';
import { getBasisColumn } from '@/lib/nutrition/basisColumn';
import { loadColumns } from '@/lib/nutrition/loadedColumns';
import { getNutrient } from '@/lib/nutrition/nutrientNames';

test.each(BASES)('a column on the %s basis equals the conversion of each food', async (basis) => {
  const catalog = createMemoryFoodRepository(SAMPLE_TABLE);
  const iron = getNutrient(catalog.nutrients(), 'iron');
  const { amounts, values } = getBasisColumn(await loadColumns(catalog, [iron.id]), iron, basis);
  expect([...values]).toEqual(
    catalog.listFoods().map((food) => convertToBasis(amounts[food.index], iron.unit, food, basis))
  );
});
