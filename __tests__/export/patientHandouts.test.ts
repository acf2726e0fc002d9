import { createFoodHandoutContent } from '@/lib/export/handouts/foodHandout';
import { createHandout, type HandoutContent } from '@/lib/export/handouts/handout';
import { createRankingHandoutContent } from '@/lib/export/handouts/rankingHandout';

import { loadNutrientTable } from '../support/loadNutrientTable';
import {
  loadFormulaRanking,
  loadNutrientRanking,
  loadRanking,
  type ViewChanges,
} from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';

const catalog = createTestCatalog(
  [
    'Lentils, mature seeds',
    { iron: 3.6, sodium: 0, protein: 9 },
    { title: 'Lentils', subtitle: 'Boiled' },
  ],
  ['Kale', { iron: 1, sodium: 0, protein: 4 }],
  ['Ham', { iron: 0.8, sodium: 1200, protein: 20 }]
);

/** Returns the text of the handout's body, with single spaces between elements. */
function renderText(content: HandoutContent, excludedRowIds: string[] = []): string {
  const file = createHandout(content, { title: '', note: '', excludedRowIds }, [], new Date());
  return file.content.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ');
}

async function renderRanking(nutrientId: string, changes?: ViewChanges, excludedRowIds?: string[]) {
  const result = await loadNutrientRanking(catalog, nutrientId, changes);
  return renderText(createRankingHandoutContent(result), excludedRowIds);
}

describe('a ranking handout', () => {
  test('names foods by their short titles', async () => {
    const text = await renderRanking('iron');
    expect(text).toContain('Lentils Boiled');
    expect(text).not.toContain('mature seeds');
  });

  test.each(['eaten', 'serving'] as const)(
    'gives the amount and share in a household serving on the %s basis',
    async (basis) => {
      expect(await renderRanking('iron', { basis })).toContain('1 cup 50 g 1.8 mg 10%');
    }
  );

  test('has a column for a limited nutrient', async () => {
    const limit = { nutrientId: 'sodium', bound: 'max', amount: 700, basis: 'serving' } as const;
    expect(await renderRanking('iron', { limits: [limit] })).toMatch(
      /Sodium per serving 1 .* Ham .* 600 mg/
    );
  });

  test("has a column for a preset's own limit", async () => {
    const result = await loadRanking(catalog, {
      target: { kind: 'formula', id: 'heart-health' },
      usesPresetLimits: true,
    });
    expect(renderText(createRankingHandoutContent(result))).toMatch(/Sodium per 100 g 1 .* 0 mg/);
  });

  test("has a column for each of a ratio's nutrients", async () => {
    const result = await loadRanking(catalog, {
      target: { kind: 'ratio', id: 'iron', perId: 'protein' },
    });
    expect(renderText(createRankingHandoutContent(result))).toContain(
      '0.4 mg per g 1 cup 50 g 3.6 mg 9 g'
    );
  });

  test('explains a score in a sentence', async () => {
    const result = await loadFormulaRanking(catalog, { iron: 1, sodium: -1 });
    expect(renderText(createRankingHandoutContent(result))).toContain(
      'A higher score means more iron, and less sodium.'
    );
  });

  test('states a skipped tie', async () => {
    const text = await renderRanking('sodium', { order: 'asc', skipLeadingTie: true });
    expect(text).toContain('2 foods tie at 0 mg. They rank first and are not listed.');
  });

  test('omits an excluded food and says that the list is a selection', async () => {
    const text = await renderRanking('iron', {}, ['test-kale']);
    expect(text).not.toContain('Kale');
    expect(text).toContain('Showing 2 of 3 foods, chosen from');
  });
});

test.each([
  ['the household portion', 'per 1 cup (50 g)'],
  ['what it is richest in', 'Richest in Protein 10 g · 20% of your day'],
  ['what it is high in', 'High in Sodium 600 mg · 26% of your daily limit'],
])('a food handout states %s', async (_description, expectedText) => {
  const content = createFoodHandoutContent(await loadNutrientTable(catalog, 'test-ham'));
  expect(renderText(content)).toContain(expectedText);
});
