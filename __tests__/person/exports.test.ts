import { createRankingCsv } from '@/lib/export/createRankingCsv';
import { createComparisonHandoutContent } from '@/lib/export/handouts/comparisonHandout';
import { createFoodHandoutContent } from '@/lib/export/handouts/foodHandout';
import { createHandout, type HandoutContent } from '@/lib/export/handouts/handout';
import { createRankingHandoutContent } from '@/lib/export/handouts/rankingHandout';

import { compareFoods, createTable } from '../support/loadComparisons';
import { loadNutrientTable } from '../support/loadNutrientTable';
import { loadNutrientRanking } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';
import { createTestPerson } from '../support/testPerson';

const catalog = createTestCatalog(
  ['Miso', { iron: 8.8, sodium: 5000 }],
  ['Kale', { iron: 1, sodium: 40 }]
);
const person = createTestPerson({
  name: 'Mina <b>',
  maternalStatus: 'pregnancy',
  excludedIngredients: ['milk'],
});

describe.each<[string, () => Promise<HandoutContent>]>([
  [
    'ranking',
    async () => createRankingHandoutContent(await loadNutrientRanking(catalog, 'iron', { person })),
  ],
  [
    'food',
    async () => createFoodHandoutContent(await loadNutrientTable(catalog, 'test-miso', 50, person)),
  ],
  [
    'comparison',
    async () =>
      createComparisonHandoutContent(
        createTable(
          await compareFoods(catalog, ['test-miso', 'test-kale'], { person, basis: 'serving' })
        )
      ),
  ],
])('the %s handout', (_, loadContent) => {
  async function renderHandout(namesPerson?: boolean): Promise<string> {
    return createHandout(await loadContent(), { title: '', note: '', namesPerson }, [], new Date())
      .content;
  }

  test('does not name the person by default', async () => {
    expect(await renderHandout()).not.toMatch(/\bmina\b/i);
  });

  test('names the person on request, as text', async () => {
    expect(await renderHandout(true)).toContain('For Mina &lt;b&gt;');
  });

  test("gives 4.4 mg of iron as 16% of the person's day", async () => {
    expect(await renderHandout()).toContain('16%');
  });

  test('marks a serving that passes a ceiling', async () => {
    expect(await renderHandout()).toContain('is over your daily limit for sodium');
  });

  test('says to check the label', async () => {
    expect(await renderHandout()).toContain('check the label');
  });

  test('calls nothing safe', async () => {
    expect(await renderHandout()).not.toMatch(/\bsafe/i);
  });
});

describe("a ranking's CSV for a profile", () => {
  async function listCsvLines(): Promise<string[]> {
    const result = await loadNutrientRanking(catalog, 'iron', { person });
    return createRankingCsv(result, 'comma', new Date()).content.trim().split('\r\n');
  }

  test('has the same header as without one', async () => {
    expect((await listCsvLines())[0]).toBe('rank,food,group,value,unit,basis');
  });

  test("has a food's marks after its basis", async () => {
    expect((await listCsvLines())[1]).toContain('(A serving is over your daily limit for sodium)');
  });
});
