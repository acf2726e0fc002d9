import { createComparisonHandoutContent } from '@/lib/export/handouts/comparisonHandout';
import { createFoodHandoutContent } from '@/lib/export/handouts/foodHandout';
import {
  createHandout,
  type HandoutContent,
  type HandoutText,
} from '@/lib/export/handouts/handout';
import { createRankingHandoutContent } from '@/lib/export/handouts/rankingHandout';
import { appendSecondAxisColumn } from '@/lib/nutrition/scatter/appendSecondAxisColumn';

import { compareFoods, createTable } from '../support/loadComparisons';
import { loadNutrientTable } from '../support/loadNutrientTable';
import { loadFormulaRanking, loadRanking } from '../support/loadViews';
import { createTestCatalog, type TestFood } from '../support/testCatalog';

const MARKUP = `<script>"a" & 'b'</script>`;
const ESCAPED_MARKUP = '&lt;script&gt;&quot;a&quot; &amp; &#39;b&#39;&lt;/script&gt;';

const catalog = createTestCatalog(
  ['Kale', { protein: 40, water: 50 }],
  ...Array.from({ length: 30 }, (_, index): TestFood => [
    `Bean${index}`,
    { protein: index, iron: 1 },
  ])
);

function renderHandout(content: HandoutContent, text?: Partial<HandoutText>) {
  const [table] = catalog.getDetails().tables;
  const tables = [
    { ...table, credit: 'Used table' },
    { ...table, id: 'other', credit: 'Other table' },
  ];
  return createHandout(content, { title: '', note: '', ...text }, tables, new Date(2027, 0, 8));
}

async function loadRankingContent(excludedWords = '') {
  return createRankingHandoutContent(await loadRanking(catalog, { excludedWords }));
}

async function loadComparisonContent() {
  const comparison = await compareFoods(catalog, ['test-kale', 'test-bean10']);
  return createComparisonHandoutContent(createTable(comparison));
}

async function loadFoodContent() {
  return createFoodHandoutContent(await loadNutrientTable(catalog, 'test-kale', 100));
}

describe.each([
  ['ranking', loadRankingContent],
  ['comparison', loadComparisonContent],
  ['food', loadFoodContent],
])('a %s handout', (_kind, loadContent) => {
  test.each(['per 100 g', '8 January 2027', 'not medical advice'])(
    'states "%s"',
    async (expectedText) => {
      expect(renderHandout(await loadContent()).content).toContain(expectedText);
    }
  );

  test('credits only the tables of its foods', async () => {
    const { content } = renderHandout(await loadContent());
    expect(content).toContain('Used table');
    expect(content).not.toContain('Other table');
  });

  test.each(['title', 'note'])('escapes markup in its %s', async (field) => {
    const { content } = renderHandout(await loadContent(), { [field]: MARKUP });
    expect(content).toContain(ESCAPED_MARKUP);
    expect(content).not.toContain('<script');
  });
});

test.each([
  [
    'a formula name',
    async () =>
      createRankingHandoutContent(await loadFormulaRanking(catalog, { protein: 1 }, {}, MARKUP)),
  ],
  ['a filter label', () => loadRankingContent(MARKUP)],
])('markup in %s is escaped', async (_description, loadContent) => {
  const { content } = renderHandout(await loadContent());
  expect(content).toContain(ESCAPED_MARKUP);
  expect(content).not.toContain('<script');
});

test('markup in a title is reduced to words in the file name', async () => {
  const { baseName } = renderHandout(await loadRankingContent(), { title: MARKUP });
  expect(baseName).toBe('pith-script-a-b-script-per-100-g-2027-01-08');
});

test('a ranking handout lists the top 25 foods', async () => {
  const { content } = renderHandout(await loadRankingContent());
  const expectedBeans = Array.from({ length: 24 }, (_, index) => `Bean${29 - index}`);
  expect(content.match(/Kale|Bean\d+/g)).toEqual(['Kale', ...expectedBeans]);
});

test('a food handout names the nutrients that are not measured', async () => {
  expect(renderHandout(await loadFoodContent()).content).toContain('Not measured: Iron');
});

describe("a chart's handout", () => {
  test.each([
    ['the second nutrient', 'bean10', '1 mg'],
    ['a dash if the second nutrient is not measured', 'kale', '—'],
  ])('ends a row with %s', async (_description, requiredWords, expectedText) => {
    const result = await loadRanking(catalog, { againstId: 'iron', requiredWords });
    const content = createRankingHandoutContent(await appendSecondAxisColumn(catalog, result));
    expect(renderHandout(content).content).toMatch(new RegExp(`>${expectedText}</td>\\s*</tr>`));
  });
});
