import { sumValues } from '@/lib/nutrition/numbers';
import { DEFAULT_PERSON, type Person } from '@/lib/nutrition/person/person';
import { describeOmission } from '@/lib/nutrition/ranking/omissions';
import { createPersonalTarget } from '@/lib/nutrition/ranking/rankingTarget';
import { DEFAULT_VIEW } from '@/lib/nutrition/ranking/rankingView';
import { formatViewParams, parseViewParams } from '@/lib/nutrition/ranking/viewParams';

import { listNames, listRows, loadRanking, type ViewChanges } from '../support/loadViews';
import { createTestCatalog, type TestAmounts } from '../support/testCatalog';
import { createTestPerson } from '../support/testPerson';

const person: Person = {
  ...DEFAULT_PERSON,
  targets: {
    description: 'test targets',
    byNutrientId: new Map([
      ['iron', { amount: 10, isCeiling: false }],
      ['calcium', { amount: 1000, isCeiling: false }],
      ['water', { amount: 2000, isCeiling: false }],
      ['sodium', { amount: 2000, isCeiling: true }],
    ]),
  },
};
/** In 100 kcal: 40% of the iron, 20% of the calcium and 10% of the sodium. */
const AMOUNTS = { energy: 50, water: 90, iron: 2, calcium: 100, sodium: 100 };

/** Scores a food with `amounts`, in a catalog that has every nutrient of `AMOUNTS`. */
async function scoreFood(amounts: TestAmounts, changes?: ViewChanges) {
  const catalog = createTestCatalog(['Kale', amounts], ['Yam', AMOUNTS]);
  const { ranking } = await loadRanking(catalog, {
    person,
    target: createPersonalTarget([]),
    ...changes,
  });
  return { ranking, metric: ranking.metric, score: ranking.metric.values[0] };
}

test('is the mean share of the goals in 100 kcal, less that of the ceilings', async () => {
  expect((await scoreFood(AMOUNTS)).score).toBeCloseTo((40 + 20) / 2 - 10);
});

test('caps the share of a goal at 100%', async () => {
  expect((await scoreFood({ ...AMOUNTS, iron: 50 })).score).toBeCloseTo((100 + 20) / 2 - 10);
});

test('does not cap the share of a ceiling', async () => {
  expect((await scoreFood({ ...AMOUNTS, sodium: 3000 })).score).toBeCloseTo(30 - 300);
});

test('can use a serving in place of 100 kcal', async () => {
  expect((await scoreFood(AMOUNTS, { basis: 'serving' })).score).toBeCloseTo((10 + 5) / 2 - 2.5);
});

test('keeps the ceilings when it is narrowed to one goal', async () => {
  expect((await scoreFood(AMOUNTS, { target: createPersonalTarget(['iron']) })).score).toBeCloseTo(
    40 - 10
  );
});

test('names a selected nutrient for which the person has no goal', async () => {
  const { ranking } = await scoreFood(AMOUNTS, {
    target: createPersonalTarget(['iron', 'sodium']),
  });
  expect(ranking.caution).toContain('No points are given for sodium');
});

test('counts niacin once, as its equivalents', async () => {
  const changes = { person: createTestPerson(), target: createPersonalTarget(['niacin']) };
  const { score } = await scoreFood(
    { energy: 100, niacin: 6, tryptophan: 0.06, sodium: 0 },
    changes
  );
  expect(score).toBeCloseTo(50);
});

describe('a goal without a value', () => {
  const amounts = { energy: 50, iron: 2, sodium: 100 };

  test('earns nothing', async () => {
    expect((await scoreFood(amounts)).score).toBeCloseTo(40 / 2 - 10);
  });

  test('is named in the breakdown', async () => {
    const { lines } = (await scoreFood(amounts)).metric.getBreakdown!(0);
    expect(lines.filter((line) => line.amount === null)).toMatchObject([{ label: 'Calcium' }]);
  });

  test('is named in the row', async () => {
    expect((await scoreFood(amounts)).ranking.getWarnings(0)).toEqual(['No value for calcium']);
  });

  test('does not make the food partial', async () => {
    expect((await scoreFood(amounts)).ranking.partialCount).toBe(0);
  });
});

test("lists a food that lacks a ceiling's value as partial, after the complete foods", async () => {
  const result = await scoreFood({ energy: 50, iron: 9, calcium: 900 });
  expect(listRows(result).map(({ food, isPartial }) => [food.name, isPartial])).toEqual([
    ['Yam', false],
    ['Kale', true],
  ]);
});

test('omits a food without calories', async () => {
  const { ranking } = await scoreFood({ ...AMOUNTS, energy: 0 });
  expect(ranking.omissions.map(describeOmission)).toEqual(['1 without calories']);
});

test('ranks nothing for a person without targets', async () => {
  const { ranking } = await scoreFood(AMOUNTS, {
    person: createTestPerson({ standardId: 'korea', maternalStatus: 'lactation' }),
  });
  expect(ranking.omissions.map(describeOmission)).toEqual(['2 without a target to meet']);
});

test('has a breakdown whose points sum to the score', async () => {
  const { metric, score } = await scoreFood(AMOUNTS);
  expect(sumValues(metric.getBreakdown!(0).lines.map((line) => line.points))).toBeCloseTo(score);
});

test('keeps its nutrients in a link', () => {
  const nutrients = createTestCatalog(['Yam', AMOUNTS]).nutrients();
  const view = { ...DEFAULT_VIEW, target: createPersonalTarget(['calcium', 'iron']) };
  const context = {
    nutrients,
    formulas: [],
    tableIds: [],
    categories: [],
    defaultBasis: 'eaten',
  } as const;
  expect(parseViewParams(formatViewParams(view), context)).toEqual({ view, ignoredParams: [] });
});

test('cautions that a person without a sodium ceiling loses no points for salt', async () => {
  const { ranking } = await scoreFood(AMOUNTS, {
    person: createTestPerson({ standardId: 'korea', maternalStatus: 'pregnancy' }),
  });
  expect(ranking.caution).toContain('no sodium limit');
});

describe('a food whose serving passes an upper level', () => {
  const amounts = { ...AMOUNTS, retinol: 8000 };
  const scoreForProfile = (everydayOnly: boolean) =>
    scoreFood(amounts, { person: createTestPerson(), everydayOnly });

  test('is not in the everyday list', async () => {
    expect(listNames(await scoreForProfile(true))).toEqual(['Yam']);
  });

  test("is counted in the everyday list's omissions", async () => {
    const { ranking } = await scoreForProfile(true);
    expect(ranking.omissions.map(describeOmission)).toEqual(['1 over a daily limit']);
  });

  test('is in the list of all foods', async () => {
    expect(listNames(await scoreForProfile(false))).toContain('Kale');
  });
});

test('gives no points for an amino acid that is not selected', async () => {
  const changes = { person: createTestPerson({ standardId: 'korea' }) };
  const { score } = await scoreFood({ ...AMOUNTS, leucine: 1 }, changes);
  expect(score).toBe((await scoreFood(AMOUNTS, changes)).score);
});
