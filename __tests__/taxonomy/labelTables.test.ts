import { INGREDIENTS } from '@/lib/nutrition/foodLabels';
import { mergeFoods } from '@/scripts/catalog/database/mergeFoods';
import { formatFamily } from '@/scripts/catalog/taxonomy/formatFamily';

import { labelRecords } from './labelFixture';
import { createSourceTable } from '../catalogBuild/sourceFixtures';

describe('a mapped code', () => {
  test('takes the labels of its generic food', () => {
    const [food] = labelRecords({
      generics: [{ otherNames: 'dal; masoor', koreanNames: '렌틸콩' }],
    });
    expect(food).toMatchObject({
      genericId: 'lentils',
      title: 'Lentils',
      subtitle: 'Boiled',
      localTitle: '렌틸콩',
      otherNames: ['dal', 'masoor', '렌틸콩'],
      group: 'vegetable',
      serving: { grams: 90 },
      formOrder: 0,
      isEveryday: true,
      isPlant: true,
    });
  });

  test('overrides the serving kind and added sugars', () => {
    const [food] = labelRecords({ mapping: [{ servingKind: 'dryBeans', addedSugars: 'unknown' }] });
    expect(food).toMatchObject({ serving: { grams: 35 }, addedSugarsRule: 'unknown' });
  });

  test('applies its differences in contents', () => {
    const [food] = labelRecords({
      generics: [{ contains: 'gluten soy', mayContain: 'milk', hazards: 'raw-sprouts' }],
      mapping: [{ contains: 'milk', mayContain: 'egg', freeOf: 'gluten raw-sprouts' }],
    });
    expect(food).toMatchObject({ contains: ['milk', 'soy'], mayContain: ['egg'], hazards: [] });
  });

  test('is not a plant food if it may contain an animal ingredient', () => {
    expect(labelRecords({ mapping: [{ mayContain: 'honey' }] })[0].isPlant).toBe(false);
  });
});

describe('everyday forms', () => {
  test("follow the commonness in the table's country", () => {
    expect(labelRecords({ country: 'KR' })[0].isEveryday).toBe(false);
  });

  test.each(['branded', 'restaurant', 'unprepared', 'unusual'])(
    'exclude a form tagged %s',
    (form) => {
      expect(labelRecords({ mapping: [{ form }] })[0].isEveryday).toBe(false);
    }
  );

  test('include raw meat that has no cooked form', () => {
    const [food] = labelRecords({
      generics: [{ group: 'meat' }],
      mapping: [{ form: 'raw unprepared' }],
    });
    expect(food.isEveryday).toBe(true);
  });

  test('exclude raw meat that has a cooked form', () => {
    const mapping = [{ form: 'raw unprepared' }, { code: '2', form: 'cooked' }];
    expect(labelRecords({ generics: [{ group: 'meat' }], mapping })[0].isEveryday).toBe(false);
  });
});

test('an unmapped code keeps its name, is not everyday and may contain anything', () => {
  expect(labelRecords()[1]).toMatchObject({
    genericId: 'test-2',
    title: 'Lentils, raw',
    group: 'grain',
    family: 'Unclassified',
    isEveryday: false,
    isPlant: false,
    mayContain: INGREDIENTS,
  });
});

describe('errata', () => {
  test('withhold only the suspect value, with its reason', () => {
    const [food] = labelRecords({ errata: [{}] });
    expect([...food.values.keys()]).toEqual(['zinc']);
    expect([...food.withheldValues]).toEqual([['iron', { amount: 99, reason: 'Implausible.' }]]);
  });

  test('keep a value that the source has corrected', () => {
    expect(labelRecords({ errata: [{ amount: 9.9 }] })[0].values.has('iron')).toBe(true);
  });

  test('keep an equal value of another food', () => {
    expect(labelRecords({ errata: [{}] })[1].values.has('iron')).toBe(true);
  });
});

test.each([
  [
    'an unknown ingredient',
    { generics: [{ contains: 'celery' }] },
    /genericFoods.csv, row 2[^]*contains/,
  ],
  ['an unknown family', { generics: [{ family: 'Pulses' }] }, /genericFoods.csv, row 2[^]*family/],
  ['a duplicate id', { generics: [{}, { title: 'Dal' }] }, 'duplicate id "lentils"'],
  ['a duplicate title', { generics: [{}, { id: 'dal' }] }, 'duplicate title "Lentils"'],
  ['a duplicate code', { mapping: [{}, {}] }, 'test.csv: duplicate code "1"'],
  ['an unknown food', { mapping: [{ food: 'dal' }] }, 'code 1 has unknown food "dal"'],
  ['an empty order', { mapping: [{}, { code: '2', order: '' }] }, /test.csv, row 3[^]*order/],
])('rejects %s', (_, files, expectedMessage) => {
  expect(() => labelRecords(files)).toThrow(expectedMessage);
});

test('prints a family with its source names, in order of typicality', () => {
  const foods = labelRecords({ mapping: [{ order: 2 }, { code: '2', mayContain: 'soy' }] });
  expect(formatFamily(mergeFoods([createSourceTable(foods)])).split('\n')).toEqual([
    'Lentils (lentils, vegetable) ',
    '  1. test-2 Lentils, raw [everyday | 90 g | soy?]',
    '  2. test-1 Lentils, boiled [everyday | 90 g]',
  ]);
});
