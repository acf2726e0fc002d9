import { createComparisonHandoutContent } from '@/lib/export/handouts/comparisonHandout';
import type { Comparison } from '@/lib/nutrition/compare/comparison';

import { compareAmounts, createTable } from '../support/loadComparisons';

const SIX_AMOUNTS = [1, 2, 3, 4, 5, 10].map((iron) => ({ iron, zinc: 1 }));

function renderText(comparison: Comparison, excludedId?: string): string {
  const content = createComparisonHandoutContent(createTable(comparison));
  const { source } = content.renderBody!((id) => id !== excludedId);
  return source.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

test.each([
  ['the biggest differences', 'Kale: 4× the protein.'],
  ['a label for a missing radar value', 'A: no data'],
  ['household servings', 'Kale 1 cup (50 g)'],
])('has %s', async (_description, expectedText) => {
  const comparison = await compareAmounts([{ protein: 40 }, { protein: 10, iron: 1 }], {
    basis: 'serving',
  });
  expect(renderText(comparison)).toContain(expectedText);
});

test('has a column for each of six foods', async () => {
  expect(renderText(await compareAmounts(SIX_AMOUNTS))).toContain(
    'A Kale B Chard C Leek D Okra E Peas F Yam Difference Minerals Iron mg 1 2 3 4 5 10 90%'
  );
});

test('omits an excluded row', async () => {
  expect(renderText(await compareAmounts(SIX_AMOUNTS), 'zinc')).not.toContain('Zinc');
});
