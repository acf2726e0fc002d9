import { fitServing } from '@/scripts/catalog/servings/fitServing';

const fitMeasures = (measures, kind, name = 'Food') => fitServing({ name, measures }, kind);

test.each([
  ['scales a volume', '1 cup, chopped', 170, 'appetizer', '1/2 cup, chopped', 85],
  ['scales a fraction', '1/2 cup', 15, 'gravy', '2 cups', 60],
  ['scales ounces', '3 oz', 84, 'eggDish', '4 oz', 112],
  ['converts a cup to spoons', '1 cup', 240, 'relish', '1 tbsp', 15],
  ['counts small pieces', '1 patty, cooked', 27, 'luncheonMeat', '2 patties', 54],
  ['drops remarks', '1 oz (23 whole kernels)', 28.35, 'candy', '1 oz', 28.35],
  ['puts a size before its noun', '1 slice, thin', 25, 'ingredientFruit', '2 thin slices', 50],
  ['reads the unit inside a serving', '1 serving 1/2 cup', 126, 'pastaSauce', '1/2 cup', 126],
  ['keeps a listed half', '1/2 breast, bone removed', 86, 'appetizer', '1/2 breast', 86],
  ['does not count holes as doughnuts', '1 doughnut hole', 14, 'pastry', '4 pieces', 56],
  ['keeps a bar whole', '1 bar 2 oz', 57, 'candy', '1 bar', 57],
  ['keeps a large sandwich whole', '1 sandwich', 350, 'sandwichOrPizza', '1 sandwich', 350],
  ['does not read a length as a count', '6 inch sub', 200, 'sandwichOrPizza', '1 sub', 200],
])('fitServing %s', (_description, label, grams, kind, expectedLabel, expectedGrams) => {
  expect(fitMeasures([{ label, grams }], kind)).toEqual({
    label: expectedLabel,
    grams: expectedGrams,
  });
});

test.each([
  ['an oversized piece', '1 breast', 1171],
  ['a cooking yield', '1 unit (yield from 1 lb ready-to-cook chicken)', 85],
  ['a labelling term', '1 NLEA serving', 85],
  ['a volume with shells', '1 cup, in shell, edible yield', 85],
  ['an ounce with bone', '1 oz, with bone', 21],
  ['a seasoning packet', '1 packet', 6],
  ['a zero quantity', '0 cup', 85],
  ['a zero weight', '1 cup', 0],
  ['a label without a quantity', 'cup', 85],
])('fitServing falls back to grams for %s', (_description, label, grams) => {
  expect(fitMeasures([{ label, grams }], 'appetizer')).toEqual({ label: null, grams: 85 });
});

test('fitServing falls back to grams without measures', () => {
  expect(fitMeasures([], 'candy')).toEqual({ label: null, grams: 30 });
});

test('fitServing chooses the preferred unit over a slightly closer weight', () => {
  const measures = [
    { label: '1 oz', grams: 28.35 },
    { label: '1 slice', grams: 32 },
  ];
  expect(fitMeasures(measures, 'bread').label).toBe('2 slices');
});

test('fitServing keeps a reference volume for a food of low density', () => {
  const serving = fitMeasures([{ label: '1 cup', grams: 120 }], 'mixedDish');
  expect(serving).toEqual({ label: '1 cup', grams: 120 });
});

test.each([
  ['a piece above maxRatio', '1 fillet', 120],
  ['a piece below minRatio', '1 drumstick', 60],
  ['a volume', '1 cup', 135],
])('fitServing states cooked meat in ounces instead of %s', (_description, label, grams) => {
  expect(fitMeasures([{ label, grams }], 'cookedMeat')).toEqual({ label: '3 oz', grams: 85.05 });
});

test('fitServing states meat in grams for a table without measures', () => {
  expect(fitMeasures([], 'cookedMeat')).toEqual({ label: null, grams: 85 });
});

test('fitServing chooses a slice of pie over a closer volume', () => {
  const measures = [
    { label: '1 cup', grams: 250 },
    { label: '1 slice', grams: 150 },
  ];
  expect(fitMeasures(measures, 'pie').label).toBe('1 slice');
});

test('fitServing chooses a regular sandwich over a closer large one', () => {
  const measures = [
    { label: '1 regular', grams: 100 },
    { label: '1 large', grams: 150 },
  ];
  expect(fitMeasures(measures, 'sandwichOrPizza').grams).toBe(100);
});

test.each([
  ['1 item, any size', 'Egg burrito, with sausage', '1 burrito'],
  ['1 item, any size', 'Burrito bowl, chicken', '1 bowl'],
  ['1 regular', 'Egg sandwich on bagel', '1 sandwich'],
  ['1 thin', 'Pork, chop', '1 thin piece'],
  ['1 large', 'Taco, beef', '1 large taco'],
  ['1 large or thick slice', 'Meatloaf', '1 large slice'],
  ['1 double cheeseburger', 'Double cheeseburger', '1 cheeseburger'],
])('fitServing labels %p of %p as %p', (label, name, expectedLabel) => {
  expect(fitMeasures([{ label, grams: 150 }], 'sandwichOrPizza', name).label).toBe(expectedLabel);
});

test.each([
  ['Chicken, drumstick, meat and skin', 105],
  ['Chicken, drumstick, meat only', 96],
])('fitServing takes the measure that describes %p', (name, expectedGrams) => {
  const measures = [
    { label: '1 drumstick with skin', grams: 105 },
    { label: '1 drumstick without skin', grams: 96 },
  ];
  expect(fitMeasures(measures, 'cookedMeat', name).grams).toBe(expectedGrams);
});

test('fitServing does not pass off a fun-size bar as a bar', () => {
  const measures = [
    { label: '1 bar fun size', grams: 17 },
    { label: '1 serving 2.05 oz bar', grams: 58 },
  ];
  expect(fitMeasures(measures, 'candy')).toEqual({ label: '1 bar', grams: 58 });
});

test('fitServing gives a label only the weight of its first measure', () => {
  const measures = [
    { label: '1 link, 4/lb', grams: 80 },
    { label: '1 link, 5/lb', grams: 60 },
  ];
  expect(fitMeasures(measures, 'luncheonMeat').grams).toBe(80);
});
