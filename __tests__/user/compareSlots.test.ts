import { createStandInProviders } from '@/dev/createStandInProviders';
import { addToComparison, useCompareStore } from '@/lib/state/compareStore';
import { useServicesStore } from '@/lib/state/services';
import { startServices } from '@/lib/state/startupStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

beforeEach(async () => {
  useServicesStore.setState(useServicesStore.getInitialState());
  await startServices(createStandInProviders());
});

test.each([
  [['sample-1'], { A: 'sample-1', B: null }],
  [['sample-1', 'sample-2'], { A: 'sample-1', B: 'sample-2' }],
  [['sample-1', 'sample-2', 'sample-3'], { A: 'sample-1', B: 'sample-3' }],
  [['sample-1', 'sample-1'], { A: 'sample-1', B: null }],
])('adding %j to the comparison gives the slots %j', (foodIds, expectedSlots) => {
  for (const foodId of foodIds) addToComparison(foodId);
  expect(useCompareStore.getState().foodIds).toEqual(expectedSlots);
});
