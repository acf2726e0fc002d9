import { BASE_NUTRIENTS } from '@/scripts/catalog/nutrients/baseNutrients';
import { findImpossibleValues } from '@/scripts/catalog/valueReport/findImpossibleValues';
import { findOutliers } from '@/scripts/catalog/valueReport/findOutliers';
import type { CheckedFood, SuspectValue } from '@/scripts/catalog/valueReport/suspectValue';

import { createValues } from './sourceFixtures';

function createForm(amounts: Record<string, number>, overrides: Partial<CheckedFood> = {}) {
  const labels = { id: 'subject', name: 'Food', genericId: 'food', formTags: [], contains: [] };
  return { ...labels, values: createValues(amounts), ...overrides };
}

const formatSuspect = ({ nutrientId, check }: SuspectValue) => `${nutrientId}: ${check}`;

describe('findOutliers', () => {
  const PEER_AMOUNTS = { water: 90, iron: 1, sodium: 10, sugars: 1, fat: 1 };

  function compareWithPeers(amounts: Record<string, number>, overrides?: Partial<CheckedFood>) {
    const foods = [
      createForm({ ...PEER_AMOUNTS, ...amounts }, overrides),
      createForm(PEER_AMOUNTS, { id: 'peer-1' }),
      createForm(PEER_AMOUNTS, { id: 'peer-2' }),
      createForm({ iron: 1 }, { id: 'unrelated', genericId: 'unrelated' }),
    ];
    return findOutliers(foods, BASE_NUTRIENTS);
  }

  test.each([
    [12, 'high outlier'],
    [0, 'low outlier'],
  ])('reports %d mg beside forms with 1 mg as a %s', (iron, check) => {
    expect(compareWithPeers({ iron })).toMatchObject([
      { food: { id: 'subject' }, nutrientId: 'iron', check, expectedAmount: 1 },
    ]);
  });

  test('allows for water', () => {
    expect(compareWithPeers({ water: 10, iron: 9, sodium: 90, sugars: 9, fat: 9 })).toEqual([]);
  });

  test.each([
    ['fortified', { iron: 12 }],
    ['salted', { sodium: 900 }],
    ['sweetened', { sugars: 8 }],
    ['fried', { fat: 8 }],
  ] as const)('allows a %s form %p', (tag, amounts) => {
    expect(compareWithPeers(amounts, { formTags: [tag] })).toEqual([]);
  });

  test('does not let salt explain iron', () => {
    expect(compareWithPeers({ iron: 12 }, { formTags: ['salted'] })).toHaveLength(1);
  });

  test('does not compare different generic foods', () => {
    expect(compareWithPeers({ iron: 12 }, { genericId: 'liver' })).toEqual([]);
  });
});

describe('findImpossibleValues', () => {
  test.each([
    [
      { carbohydrate: 5, fiber: 1, sugars: 9 },
      ['carbohydrate: below its parts', 'sugars: above its total'],
    ],
    [{ ash: 2, potassium: 8000 }, ['ash: below its parts', 'potassium: above its total']],
    [{ water: 90, protein: 30 }, ['water: mass balance']],
    [{ water: 8, protein: 15, fat: 1, carbohydrate: 4, ash: 2 }, ['water: mass balance']],
    [{ energy: 78, protein: 18, fat: 32, carbohydrate: 2 }, ['energy: energy balance']],
  ])('reports %p', (amounts, expected) => {
    expect(findImpossibleValues(createForm(amounts)).map(formatSuspect)).toEqual(expected);
  });

  test.each([
    ['parts whose total is not measured', { sugars: 50 }],
    ['a mass deficit when a component is not measured', { water: 10, protein: 10 }],
    ['energy that excludes fiber', { energy: 80, protein: 0, fat: 0, carbohydrate: 90, fiber: 70 }],
  ])('accepts %s', (_description, amounts) => {
    expect(findImpossibleValues(createForm(amounts))).toEqual([]);
  });

  test('accepts the energy of alcohol that is not measured', () => {
    const amounts = { energy: 230, protein: 0, fat: 0, carbohydrate: 0 };
    expect(findImpossibleValues(createForm(amounts, { contains: ['alcohol'] }))).toEqual([]);
  });
});
