import { createStandInProviders } from '@/dev/createStandInProviders';
import { listFoodIds } from '@/lib/nutrition/compare/compareView';
import { addToComparison, applyCompareParams, useCompareStore } from '@/lib/state/compareStore';
import { selectCatalog, useServicesStore } from '@/lib/state/services';
import { startServices } from '@/lib/state/startupStore';
import { useToastStore } from '@/lib/state/toastStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

function addFoods(codes: number[]): void {
  const { findFood } = selectCatalog(useServicesStore.getState());
  for (const code of codes) addToComparison(findFood(`sample-${code}`)!, jest.fn());
}

function listComparedCodes(): number[] {
  return listFoodIds(useCompareStore.getState()).map((id) => Number(id.replace('sample-', '')));
}

beforeEach(async () => {
  useServicesStore.setState(useServicesStore.getInitialState());
  await startServices(createStandInProviders());
});

test.each([
  [
    [3, 1, 2],
    [3, 1, 2],
  ],
  [[1, 1], [1]],
  [
    [1, 2, 3, 4, 5, 6, 7],
    [1, 2, 3, 4, 5, 6],
  ],
])('adding the foods %j compares %j', (codes, expectedCodes) => {
  addFoods(codes);
  expect(listComparedCodes()).toEqual(expectedCodes);
});

test.each([
  [[1, 2, 3], 'Kale is now food C.'],
  [[3, 1, 3], 'Kale is already food A.'],
  [[1, 2, 3, 4, 5, 6, 7], 'Compare is full with six foods. Remove one first.'],
])('adding the foods %j ends with the toast "%s"', (codes, expectedMessage) => {
  addFoods(codes);
  expect(useToastStore.getState().toast).toMatchObject({
    message: expectedMessage,
    action: { label: 'Open Compare' },
  });
});

test.each([{ b: 'sample-2' }, { a: 'sample-99', b: 'sample-2' }])(
  'after the link %j, a food goes to slot A',
  (params) => {
    applyCompareParams(params);
    addFoods([1]);
    expect(listComparedCodes()).toEqual([1, 2]);
  }
);
