import fc from 'fast-check';

import { formatCompareParams, parseCompareParams } from '@/lib/nutrition/compare/compareView';
import { DEFAULT_VIEW } from '@/lib/nutrition/ranking/rankingView';
import {
  formatViewParams,
  isViewAvailable,
  parseViewParams,
  type ViewContext,
} from '@/lib/nutrition/ranking/viewParams';

import { ALL_BASES } from './referenceCalculation';

const CONTEXT: ViewContext = {
  nutrientIds: ['protein', 'sodium', 'iron', 'water'],
  tableIds: ['usda', 'rda'],
  categories: ['Soups, Sauces, and Gravies', 'Fats & Oils'],
  formulaIds: ['my-formula'],
  defaultBasis: 'eaten',
};

const parseQuery = (query: string) => Object.fromEntries(new URLSearchParams(query));

describe('a ranking link', () => {
  test.each([
    [
      'by=iron&basis=dry&order=asc',
      { target: { kind: 'nutrient', id: 'iron' }, basis: 'dry', order: 'asc' },
    ],
    ['groups=seafood,meat', { groups: ['meat', 'seafood'] }],
    ['by=powerhouse', { target: { kind: 'score', id: 'powerhouse' } }],
    ['by=amino-acid-score', { target: { kind: 'score', id: 'amino-acid-score' } }],
    ['preset=heart-health', { target: { kind: 'formula', id: 'heart-health' } }],
    ['formula=my-formula', { target: { kind: 'formula', id: 'my-formula' } }],
    ['everyday=1&variants=grouped', { everydayOnly: true, groupVariants: true }],
    ['tables=usda', { tableIds: ['usda'] }],
  ])('%s changes only what it names', (query, expectedChanges) => {
    expect(parseViewParams(parseQuery(query), CONTEXT)).toEqual({
      ...DEFAULT_VIEW,
      ...expectedChanges,
    });
  });

  test.each([
    'by=constructor&basis=wet&order=up&groups=sweets&everyday=0&tables=other',
    'preset=unknown&formula=deleted',
    'limits=sodium:max:-1,sodium:max:,sodium:max:NaN,iodine:min:1,water:min:1:dry',
  ])('%s falls back to the defaults', (query) => {
    expect(parseViewParams(parseQuery(query), CONTEXT)).toEqual(DEFAULT_VIEW);
  });

  test('without a basis takes the default basis setting', () => {
    expect(parseViewParams({ by: 'iron' }, { ...CONTEXT, defaultBasis: 'dry' }).basis).toBe('dry');
  });

  test.each([
    ['by=iron&tables=rda', true],
    ['by=iodine', false],
    ['formula=deleted', false],
    ['by=iron&limits=iodine:min:1:eaten', false],
  ])('%s has the availability %s', (query, expected) => {
    expect(isViewAvailable(parseQuery(query), CONTEXT)).toBe(expected);
  });

  test('round-trips any view', () => {
    const words = fc.string({ unit: 'grapheme' }).map((text) => text.trim());
    const limit = fc.record({
      nutrientId: fc.constantFrom('protein', 'sodium', 'iron'),
      bound: fc.constantFrom('min', 'max'),
      amount: fc.double({ min: 0, max: 1e6, noNaN: true }),
      basis: fc.constantFrom(...ALL_BASES),
    });
    const anyView = fc.record({
      target: fc.constantFrom(
        { kind: 'nutrient', id: 'iron' },
        { kind: 'score', id: 'nrf' },
        { kind: 'formula', id: 'lean-diet' },
        { kind: 'formula', id: 'my-formula' }
      ),
      basis: fc.constantFrom(...ALL_BASES),
      order: fc.constantFrom('asc', 'desc'),
      groups: fc.subarray(['fruit', 'meat', 'other']),
      everydayOnly: fc.boolean(),
      groupVariants: fc.boolean(),
      plantOnly: fc.boolean(),
      hideFortified: fc.boolean(),
      favouritesOnly: fc.boolean(),
      mergePartial: fc.boolean(),
      skipLeadingTie: fc.boolean(),
      tableIds: fc.subarray([...CONTEXT.tableIds]),
      categories: fc.subarray([...CONTEXT.categories]),
      requiredWords: words,
      excludedWords: words,
      limits: fc.uniqueArray(limit, { selector: ({ nutrientId }) => nutrientId, maxLength: 3 }),
    });
    const property = fc.property(anyView, (view) => {
      const query = new URLSearchParams(formatViewParams(view)).toString();
      expect(parseViewParams(parseQuery(query), CONTEXT)).toEqual(view);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('a comparison link', () => {
  test('round-trips', () => {
    const params = parseQuery('a=usda-11457&b=usda-11233&basis=dry&significant=1');
    expect(formatCompareParams(parseCompareParams(params, 'eaten'))).toEqual(params);
  });

  test('cannot put one food in both slots', () => {
    const { foodIds } = parseCompareParams({ a: 'usda-11457', b: 'USDA-11457' }, 'eaten');
    expect(foodIds).toEqual({ A: 'usda-11457', B: null });
  });

  test('has no kcal basis', () => {
    expect(parseCompareParams({ basis: 'kcal' }, 'kcal').basis).toBe('eaten');
  });
});
