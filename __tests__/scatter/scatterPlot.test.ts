import fc from 'fast-check';

import { describeOmission } from '@/lib/nutrition/ranking/omissions';
import { listMarkers } from '@/lib/nutrition/scatter/listMarkers';
import { listCoincidentFoods } from '@/lib/nutrition/scatter/scatterPlot';

import { getFood, listFrontNames, loadTestPlot } from './loadTestPlot';
import type { TestFood } from '../support/testCatalog';

const FOODS: TestFood[] = [
  ['Bean', { protein: 9, sodium: 0, energy: 100, fiber: 7, potassium: 400, 'saturated-fat': 0 }],
  ['Ham', { protein: 18, sodium: 1200, energy: 150 }],
  ['Pea', { protein: 9, sodium: 0, energy: 80 }],
  ['Seitan', { protein: 40, energy: 200 }],
  ['Tuna', { protein: 26, sodium: 50, energy: 100 }],
];

describe('the Pareto front', () => {
  it('equals a comparison of all pairs, in each pair of directions', async () => {
    const amount = fc.integer({ min: 0, max: 5 });
    const order = fc.constantFrom('asc' as const, 'desc' as const);
    const points = fc.array(fc.record({ protein: amount, sodium: amount }), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(points, order, order, async (amounts, order, againstOrder) => {
        const foods = amounts.map((values, index): TestFood => [`Food${index}`, values]);
        const gains = amounts.map(({ protein, sodium }) => [
          order === 'desc' ? protein : -protein,
          againstOrder === 'desc' ? sodium : -sodium,
        ]);
        const isDominated = ([y, x]: number[]) =>
          gains.some(([otherY, otherX]) => otherY >= y && otherX >= x && otherY + otherX > y + x);
        const expected = foods
          .filter((_, index) => !isDominated(gains[index]))
          .map(([name]) => name);

        const plot = await loadTestPlot(foods, { order, againstOrder });

        expect(listFrontNames(plot).sort()).toEqual(expected.sort());
      }),
      { seed: 1, numRuns: 100 }
    );
  });

  it('does not let floating-point error split a tie', async () => {
    const plot = await loadTestPlot([
      ['Bean', { protein: 9, sodium: 0.1 + 0.2 }],
      ['Pea', { protein: 9, sodium: 0.3 }],
    ]);

    expect(listFrontNames(plot)).toEqual(['Bean', 'Pea']);
  });

  it.each([false, true])(
    'has partial-data foods only if mergePartial is true: %s',
    async (mergePartial) => {
      const terms = [
        { nutrientId: 'protein', weight: 3 },
        { nutrientId: 'sodium', weight: -1 },
      ];
      const plot = await loadTestPlot(FOODS, {
        formulas: [{ id: 'lean', name: 'Lean', terms }],
        target: { kind: 'formula', id: 'lean' },
        againstId: 'energy',
        mergePartial,
      });

      expect(listFrontNames(plot).includes('Seitan')).toBe(mergePartial);
    }
  );
});

describe('the plotted foods', () => {
  it('exclude and count a food without the second value', async () => {
    const plot = await loadTestPlot(FOODS);

    expect(plot.foodIndexes).not.toContain(getFood(plot, 'Seitan').index);
    expect(plot.omissions.map(describeOmission)).toEqual(['1 not measured for sodium']);
  });

  it('exclude a skipped leading tie', async () => {
    const plot = await loadTestPlot(FOODS, { order: 'asc', skipLeadingTie: true });

    expect(plot.foodIndexes.map((index) => plot.foods.get(index).name)).toEqual(['Ham', 'Tuna']);
  });

  it('can be listed for one point', async () => {
    const plot = await loadTestPlot(FOODS);

    expect(listCoincidentFoods(plot, getFood(plot, 'Pea')).map((food) => food.name)).toEqual([
      'Bean',
      'Pea',
    ]);
  });
});

describe('the second axis', () => {
  it('takes the selected basis', async () => {
    const plot = await loadTestPlot(FOODS, { basis: 'serving' });

    expect(plot.x.scale.getFraction.domain()).toEqual([0, 600]);
  });

  it('takes the selected basis beside a ratio', async () => {
    const target = { kind: 'ratio', id: 'protein', perId: 'energy' } as const;
    const plot = await loadTestPlot(FOODS, { target, basis: 'serving' });

    expect(plot.x.subject.basis).toBe('serving');
  });

  it('takes the selected energy unit', async () => {
    const plot = await loadTestPlot(FOODS, { againstId: 'energy', energyUnit: 'kJ' });

    expect(plot.x.scale.getFraction.domain()[1]).toBeCloseTo(836.8);
  });

  it.each([
    ['iron', 'eaten', 'auto', 'energy', 'asc'],
    ['iron', 'kcal', 'auto', 'sodium', 'asc'],
    ['energy', 'eaten', 'auto', 'protein', 'desc'],
    ['sodium', 'kcal', 'auto', 'potassium', 'desc'],
    ['protein', 'eaten', 'protein', 'energy', 'asc'],
    ['protein', 'eaten', 'saturated-fat', 'saturated-fat', 'asc'],
    ['protein', 'eaten', 'fiber', 'fiber', 'desc'],
  ] as const)(
    'for %s on basis %s against %s is %s, %s',
    async (id, basis, againstId, ...expected) => {
      const { x } = await loadTestPlot(FOODS, {
        target: { kind: 'nutrient', id },
        basis,
        againstId,
      });

      expect([x.subject.inputIds[0], x.order]).toEqual(expected);
    }
  );
});

it('gives coincident foods one marker, named after the favourite', async () => {
  const plot = await loadTestPlot(FOODS);

  expect(listMarkers(plot, [getFood(plot, 'Pea')])).toMatchObject([
    { food: { name: 'Pea' }, foodCount: 2, isFavourite: true, isOnFront: true },
    { food: { name: 'Tuna' }, foodCount: 1, isFavourite: false, isOnFront: true },
  ]);
});
