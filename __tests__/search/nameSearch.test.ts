import type { Nutrient } from '@/lib/nutrition/nutrient';
import { createNameSearch } from '@/lib/search/nameSearch';

import { openBuiltCatalog } from '../support/builtCatalog';

describe('createNameSearch', () => {
  const items = [
    { name: 'Vitamin B12', synonyms: ['cobalamin'] },
    { name: 'Thiamin', synonyms: ['vitamin B1'] },
    { name: 'DHA', synonyms: ['omega-3'] },
    { name: 'Omega-3', synonyms: [] },
  ];
  const search = createNameSearch(items);
  const findNames = (query: string) => search(query).items.map((item) => item.name);

  it('returns all items in order for a blank query', () => {
    expect(search(' ')).toMatchObject({ items, matchedTerms: [] });
  });

  it('returns no items for punctuation', () => {
    expect(findNames('%')).toEqual([]);
  });

  it('ranks a whole word above a prefix', () => {
    expect(findNames('b1')).toEqual(['Thiamin', 'Vitamin B12']);
  });

  it.each(['omega 3', 'omega3'])('ranks a name above a synonym for "%s"', (query) => {
    expect(findNames(query)).toEqual(['Omega-3', 'DHA']);
  });

  it('matches a name and a synonym together', () => {
    expect(findNames('b12 cobalamin')).toEqual(['Vitamin B12']);
  });
});

describe("the catalog's nutrients", () => {
  let nutrients: readonly Nutrient[];

  beforeAll(async () => {
    nutrients = (await openBuiltCatalog()).nutrients();
  });

  it.each([
    ['fibre', 'fiber'],
    ['fiber', 'fiber'],
    ['b1', 'thiamin'],
    ['b 12', 'vitamin-b12'],
    ['vit c', 'vitamin-c'],
    ['vitamin a', 'vitamin-a'],
    ['vitamin d', 'vitamin-d'],
    ['vitamin e', 'vitamin-e'],
    ['vitamin k', 'vitamin-k'],
    ['folate', 'folate'],
    ['carbs', 'carbohydrate'],
    ['calories', 'energy'],
    ['fat', 'fat'],
    ['sugar', 'sugars'],
    ['칼슘', 'calcium'],
    ['protien', 'protein'],
    ['potasium', 'potassium'],
  ])('ranks first for "%s" the nutrient %s', (query, expectedId) => {
    expect(createNameSearch(nutrients)(query).items[0].id).toBe(expectedId);
  });
});
