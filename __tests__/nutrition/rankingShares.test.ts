import { listRows, loadNutrientRanking } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';

// The Daily Values are 18 mg of iron and 1,300 mg of calcium. A serving is 50 g.
const catalog = createTestCatalog([
  'Kale',
  { water: 90, energy: 50, iron: 1.8, calcium: 129, sodium: 1, leucine: 0.1 },
]);

test.each([
  ['eaten', expect.objectContaining({ percent: expect.closeTo(10) })],
  ['serving', expect.objectContaining({ percent: expect.closeTo(5) })],
  ['dry', null],
  ['kcal', null],
] as const)(
  'the %s basis has a share of the day if it is an amount eaten',
  async (basis, expected) => {
    const [row] = listRows(await loadNutrientRanking(catalog, 'iron', { basis }));
    expect(row.dailyShare).toEqual(expected);
  }
);

test('a list in which no serving gives 5% of the day has a caution', async () => {
  const { ranking } = await loadNutrientRanking(catalog, 'calcium');
  expect(ranking.caution).toMatch(/^None of these foods is a useful source of calcium/);
});

test.each([
  ['iron', 'of which a serving gives 5%'],
  ['sodium', 'which is a ceiling'],
  ['leucine', 'which has no daily target'],
])('a list of %s, %s, has no caution', async (nutrientId) => {
  expect((await loadNutrientRanking(catalog, nutrientId)).ranking.caution).toBeNull();
});
