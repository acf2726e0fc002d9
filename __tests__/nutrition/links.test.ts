import fc from 'fast-check';

import type { ViewContext } from '@/lib/nutrition/ranking/paramCodecs';
import { DEFAULT_VIEW } from '@/lib/nutrition/ranking/rankingView';
import { formatViewParams, parseViewParams } from '@/lib/nutrition/ranking/viewParams';

import { ALL_BASES } from './referenceCalculation';
import { createTestCatalog } from '../support/testCatalog';

const CONTEXT: ViewContext = {
  nutrients: createTestCatalog(['Kale', { protein: 1, sodium: 1, iron: 1, water: 1 }]).nutrients(),
  tableIds: ['usda', 'rda'],
  categories: ['Soups, Sauces, and Gravies', 'Fats & Oils'],
  formulas: [{ id: 'my-formula', name: 'Mine', terms: [] }],
  defaultBasis: 'eaten',
};

const parseQuery = (query: string) => Object.fromEntries(new URLSearchParams(query));

describe('a ranking link', () => {
  test.each([
    [
      'by=iron&basis=dry&order=asc',
      { target: { kind: 'nutrient', id: 'iron' }, basis: 'dry', order: 'asc' },
    ],
    ['groups=seafood,meat', { groups: ['seafood', 'meat'] }],
    ['by=powerhouse', { target: { kind: 'score', id: 'powerhouse' } }],
    ['by=amino-acid-score', { target: { kind: 'score', id: 'amino-acid-score' } }],
    ['preset=heart-health', { target: { kind: 'formula', id: 'heart-health' } }],
    ['formula=my-formula', { target: { kind: 'formula', id: 'my-formula' } }],
    ['everyday=1&variants=grouped', { everydayOnly: true, groupVariants: true }],
    ['by=iron&per=protein', { target: { kind: 'ratio', id: 'iron', perId: 'protein' } }],
    ['by=Iron.', { target: { kind: 'nutrient', id: 'iron' } }],
    ['basis=dry).', { basis: 'dry' }],
    ['everyday=0&order=desc&utm_source=mail', {}],
    ['tables=usda', { tableIds: ['usda'] }],
  ])('%s changes only what it names', (query, expectedChanges) => {
    expect(parseViewParams(parseQuery(query), CONTEXT)).toEqual({
      view: { ...DEFAULT_VIEW, ...expectedChanges },
      ignoredParams: [],
    });
  });

  test.each([
    'by=constructor',
    'basis=wet',
    'order=up',
    'groups=sweets',
    'everyday=maybe',
    'tables=other',
    'preset=unknown',
    'formula=deleted',
    'per=iron',
    'limit=sodium:max:140',
    'limits=sodium:max:-1',
    'limits=sodium:max:',
    'limits=sodium:max:NaN',
    'limits=sodium:max:1,000:serving',
    'limits=sodium:max:140mg:dry',
    'limits=iodine:min:1',
    'limits=water:min:1:dry',
  ])('%s takes the default and is reported', (query) => {
    expect(parseViewParams(parseQuery(query), CONTEXT)).toEqual({
      view: DEFAULT_VIEW,
      ignoredParams: [query],
    });
  });

  test.each(['iodine', 'iron'])('by=iron&per=%s ranks iron and reports the rest', (perId) => {
    expect(parseViewParams({ by: 'iron', per: perId }, CONTEXT)).toMatchObject({
      view: { target: { kind: 'nutrient', id: 'iron' } },
      ignoredParams: [`per=${perId}`],
    });
  });

  test.each([
    ['sodium:max:140mg', [140]],
    ['sodium:max:0.5 g', [500]],
    ['sodium:max:140.', [140]],
    ['sodium:max:140:eaten.', [140]],
    ['sodium:max:1,5:serving,iron:min:2', [1.5, 2]],
    ['sodium:max:1.125', [1.125]],
  ])('limits=%s has the amounts %j', (limits, expectedAmounts) => {
    const { view } = parseViewParams({ limits }, CONTEXT);
    expect(view.limits.map((limit) => limit.amount)).toEqual(expectedAmounts);
  });

  test("keeps a limit that equals the preset's as the user's own", () => {
    const params = { preset: 'heart-health', limits: 'sodium:max:140:eaten' };
    expect(parseViewParams(params, CONTEXT).view).toMatchObject({
      limits: [{ nutrientId: 'sodium', amount: 140 }],
      usesPresetLimits: false,
    });
  });

  test('without a basis takes the default basis setting', () => {
    expect(parseViewParams({ by: 'iron' }, { ...CONTEXT, defaultBasis: 'dry' }).view.basis).toBe(
      'dry'
    );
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
        { kind: 'ratio', id: 'iron', perId: 'protein' },
        { kind: 'score', id: 'nrf' },
        { kind: 'formula', id: 'lean-diet' },
        { kind: 'formula', id: 'my-formula' }
      ),
      basis: fc.constantFrom(...ALL_BASES),
      order: fc.constantFrom('asc', 'desc'),
      groups: fc.subarray(['fruit', 'meat', 'other']),
      everydayOnly: fc.boolean(),
      groupVariants: fc.boolean(),
      basicOnly: fc.boolean(),
      plantOnly: fc.boolean(),
      hideFortified: fc.boolean(),
      favouritesOnly: fc.boolean(),
      mergePartial: fc.boolean(),
      skipLeadingTie: fc.boolean(),
      tableIds: fc.subarray(['home', ...CONTEXT.tableIds]),
      usesPresetLimits: fc.boolean(),
      unlimitedPresetIds: fc.subarray(['lean-diet', 'heart-health']),
      againstId: fc.constantFrom('', 'auto', 'protein'),
      againstOrder: fc.constantFrom(null, 'asc', 'desc'),
      diet: fc.constantFrom('any', 'vegan'),
      excludedIngredients: fc.subarray(['milk', 'tree-nut', 'alcohol']),
      stageId: fc.constantFrom(null, 'pregnancy-19-30'),
      hidesChart: fc.boolean(),
      ownChoices: fc.record(
        {
          basis: fc.constantFrom(...ALL_BASES),
          order: fc.constantFrom('asc', 'desc'),
          everydayOnly: fc.boolean(),
          groupVariants: fc.boolean(),
          tableIds: fc.subarray(['usda']),
        },
        { requiredKeys: [] }
      ),
      categories: fc.subarray([...CONTEXT.categories]),
      requiredWords: words,
      excludedWords: words,
      limits: fc.uniqueArray(limit, { selector: ({ nutrientId }) => nutrientId, maxLength: 3 }),
    });
    const property = fc.property(anyView, (view) => {
      const query = new URLSearchParams(formatViewParams(view)).toString();
      expect(parseViewParams(parseQuery(query), CONTEXT)).toEqual({ view, ignoredParams: [] });
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
