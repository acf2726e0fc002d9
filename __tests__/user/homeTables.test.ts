import { resolveHomeTables } from '@/lib/nutrition/homeTables';

const US_TABLES = [
  { id: 'usda', country: 'US' },
  { id: 'fndds', country: 'US' },
] as const;
const ALL_TABLES = [...US_TABLES, { id: 'rda', country: 'KR' }] as const;
const US_HOME = { country: 'US', tableIds: ['usda', 'fndds', 'own'] };

test('a device set to Korea gets the Korean table', () => {
  expect(resolveHomeTables(ALL_TABLES, null, 'KR')).toEqual({
    country: 'KR',
    tableIds: ['rda', 'own'],
  });
});

test.each(['US', 'DE', null])('region %s gets the US tables', (regionCode) => {
  expect(resolveHomeTables(ALL_TABLES, null, regionCode)).toEqual(US_HOME);
});

test('the stored country overrides the region', () => {
  expect(resolveHomeTables(ALL_TABLES, 'US', 'KR')).toEqual(US_HOME);
});

test('Korea resolves to the US when its table is not installed', () => {
  expect(resolveHomeTables(US_TABLES, 'KR', 'KR')).toEqual(US_HOME);
});
