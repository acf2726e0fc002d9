import { formatCompareParams, parseCompareLink } from '@/lib/nutrition/compare/compareParams';
import {
  clearSlot,
  cycleSort,
  fillSlot,
  restoreEntry,
  swapSlots,
  type CompareView,
} from '@/lib/nutrition/compare/compareView';
import type { LinkParams } from '@/lib/nutrition/linkParams';

function parseLink(params: LinkParams) {
  return parseCompareLink(params, {
    defaultBasis: 'kcal',
    hasFood: (id) => id !== 'unknown',
    hasNutrient: (id) => id === 'iron',
  });
}

function parseView(params: LinkParams): CompareView {
  return parseLink(params).view;
}

function formatSlots({ entries }: CompareView): string {
  return entries.map((entry) => entry?.foodId).join();
}

describe('a link', () => {
  test.each<LinkParams>([
    { a: 'p', b: 'q', basis: 'dry', significant: '1' },
    { b: 'q', basis: 'serving' },
    { foods: 'p,q,r', basis: 'protein', sort: 'iron', order: 'asc' },
    { foods: 'p,q,r', basis: 'serving', grams: ',113.398,91', measures: '||1 cup, chopped' },
  ])('%j survives a round trip', (params) => {
    expect(formatCompareParams(parseView(params))).toEqual(params);
  });

  test.each<[LinkParams, string]>([
    [{}, ','],
    [{ foods: 'p' }, 'p,'],
    [{ foods: ' P, q ,,r,' }, 'p,q,r'],
    [{ a: 'p', b: 'P' }, 'p,'],
    [{ foods: 'p,q,p,r' }, 'p,q,r'],
    [{ foods: 'p,unknown,q' }, 'p,q,unknown'],
    [{ foods: 'p,q,r,s,t,u,v' }, 'p,q,r,s,t,u'],
  ])('%j fills the slots "%s"', (params, expectedSlots) => {
    expect(formatSlots(parseView(params))).toBe(expectedSlots);
  });

  test.each<[LinkParams, string]>([
    [{ foods: 'p,q,r,s,t,u,v' }, 'foods=v'],
    [{ foods: 'p,q,p' }, 'foods=p'],
    [{ foods: 'p,q', a: 'r' }, 'a=r'],
    [{ foods: 'p,q', grams: '50,-3' }, 'grams=-3'],
    [{ foods: 'p,q', grams: '1,500,30' }, 'grams=1,500,30'],
    [{ foods: 'p,q,r', sort: 'gold' }, 'sort=gold'],
  ])('%j reports "%s" as ignored', (params, expectedParam) => {
    expect(parseLink(params).ignoredParams).toEqual([expectedParam]);
  });

  test('without a basis takes the default one', () => {
    expect(parseView({ foods: 'p,q' }).basis).toBe('kcal');
  });

  test('with portions and no basis shows the portions', () => {
    expect(parseView({ foods: 'p,q', grams: '50,80' }).basis).toBe('serving');
  });
});

describe('slots', () => {
  const REMOVALS = [
    ['p,q', 'A', 'p', ',q'],
    ['p,q', 'B', 'q', 'p,'],
    ['p,q,r', 'A', 'p', 'q,r'],
    ['p,q,r,s', 'C', 'r', 'p,q,s'],
  ] as const;

  describe.each(REMOVALS)('of "%s" with slot %s cleared', (foods, slot, foodId, expectedSlots) => {
    const view = clearSlot(parseView({ foods }), slot);

    test(`are "${expectedSlots}"`, () => {
      expect(formatSlots(view)).toBe(expectedSlots);
    });

    test('are restored by an undo', () => {
      expect(formatSlots(restoreEntry(view, slot, { foodId, portion: null }))).toBe(foods);
    });
  });

  test('never hold one food twice', () => {
    expect(formatSlots(fillSlot(parseView({ foods: 'p,q' }), 'C', 'p'))).toBe('p,q');
  });

  test('do not pass a portion on to a replacement food', () => {
    const view = fillSlot(parseView({ foods: 'p,q', grams: '50,' }), 'A', 'r');
    expect(view.entries[0]).toEqual({ foodId: 'r', portion: null });
  });

  test('swap with their portions', () => {
    const view = swapSlots(parseView({ foods: 'p,q', grams: '50,' }));
    expect(formatCompareParams(view)).toMatchObject({ a: 'q', b: 'p', grams: ',50' });
  });
});

describe('the sort', () => {
  test.each<[LinkParams, string | undefined]>([
    [{}, 'desc'],
    [{ sort: 'iron' }, 'asc'],
    [{ sort: 'iron', order: 'asc' }, undefined],
  ])('steps from %j to %s', (params, expectedOrder) => {
    expect(cycleSort(parseView({ foods: 'p,q,r', ...params }), 'iron').sort?.order).toBe(
      expectedOrder
    );
  });

  test('ends when two foods remain', () => {
    expect(clearSlot(parseView({ foods: 'p,q,r', sort: 'iron' }), 'C').sort).toBeNull();
  });
});
