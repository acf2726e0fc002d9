import { withholdErrata } from '@/scripts/catalog/withholdErrata';

import { createValues } from './sourceFixtures';

const ERRATA = [{ sourceCode: '1', nutrientId: 'iron', amount: 99, reason: 'Implausible.' }];

function listRemainingIds(sourceCode: string, iron: number) {
  const [food] = withholdErrata([{ sourceCode, values: createValues({ iron, zinc: 99 }) }], ERRATA);
  return [...food.values.keys()];
}

test('removes only the suspect value', () => {
  expect(listRemainingIds('1', 99)).toEqual(['zinc']);
});

test('keeps a value that the source has corrected', () => {
  expect(listRemainingIds('1', 9.9)).toEqual(['iron', 'zinc']);
});

test('keeps an equal value of another food', () => {
  expect(listRemainingIds('2', 99)).toEqual(['iron', 'zinc']);
});
