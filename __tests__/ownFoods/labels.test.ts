import type { FoodRepository } from '@/lib/catalog/foodRepository';
import {
  changeLabelLayout,
  createCopyForm,
  createEmptyForm,
  createSavedForm,
  type LabelContext,
  type LabelForm,
} from '@/lib/nutrition/own/label/labelForm';
import { parseServingSize } from '@/lib/nutrition/own/label/parseServingSize';
import { createLabelSchema, readLabelForm } from '@/lib/nutrition/own/label/readLabelForm';
import type { LabelFormatId } from '@/lib/nutrition/own/ownFood';
import { readOwnValue } from '@/lib/nutrition/own/readOwnValue';

import { openBuiltCatalog } from '../support/builtCatalog';

type Lines = LabelForm['lines'];

const locale = { decimalSeparator: '.', digitGroupingSeparator: ',' };
const MACROS = { protein: '10', fat: '10', carbohydrate: '30' };
let catalog: FoodRepository;
let context: LabelContext;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
  context = { nutrients: catalog.nutrients(), locale };
});

function createForm(format: LabelFormatId, lines: Lines, changes?: Partial<LabelForm>): LabelForm {
  return { ...createEmptyForm('Test', format), basis: '100g', lines, ...changes };
}

function readLabel(...parameters: Parameters<typeof createForm>) {
  const reading = readLabelForm(createForm(...parameters), context);
  return {
    ...reading,
    errors: Object.fromEntries(reading.errors),
    getValue: (id: string) => readOwnValue(reading.food, id),
  };
}

describe('amounts', () => {
  test.each<[LabelFormatId, Lines, string, number]>([
    ['eu', { salt: '3' }, 'sodium', 1200],
    ['us', { sodium: '1,200' }, 'salt', 3],
    ['eu', { carbohydrate: '7', fiber: '17' }, 'carbohydrate', 24],
    ['eu', { carbohydrate: '7', fiber: '17' }, 'net-carbs', 7],
    ['au', { carbohydrate: '7', fiber: '17' }, 'carbohydrate', 24],
    ['kr', { carbohydrate: '24', fiber: '17' }, 'net-carbs', 7],
    ['us', { 'vitamin-d': '400 IU' }, 'vitamin-d', 10],
    ['us', { calcium: '20% DV' }, 'calcium', 260],
    ['us', { calcium: '255mg 20%' }, 'calcium', 255],
    ['eu', { calcium: '20%' }, 'calcium', 160],
    ['kr', { calcium: '20%' }, 'calcium', 140],
    ['au', { 'energy-kj': '1046' }, 'energy', 250],
    ['us', { energy: '1046 kJ' }, 'energy', 250],
    ['eu', { 'energy-kj': '1046', energy: '248' }, 'energy', 248],
    ['eu', { energy: '1046 kJ / 248 kcal' }, 'energy', 248],
    ['eu', { fat: '3,5 g' }, 'fat', 3.5],
    ['kr', { sodium: '０.５ g' }, 'sodium', 500],
    ['us', { folate: '200 µg DFE' }, 'folate', 200],
    ['us', { fat: '0' }, 'fat', 0],
  ])('a %s label with %j has %s %d', (format, lines, id, expected) => {
    const { errors, getValue } = readLabel(format, lines);
    expect([errors, getValue(id)?.amount]).toEqual([{}, expected]);
  });

  test.each(['<0.5', '< 0,5 g', 'trace', 'Traces', 'less than 1g', '1g 미만'])(
    '%s is a trace',
    (text) => {
      expect(readLabel('eu', { fat: text }).getValue('fat')).toMatchObject({
        amount: 0,
        origin: 'trace',
      });
    }
  );

  test('an empty line is not measured', () => {
    expect(readLabel('us', { fat: ' ', protein: '5' }).getValue('fat')).toBeUndefined();
  });

  test('without a fibre line, an EU carbohydrate is a lower bound', () => {
    expect(readLabel('eu', MACROS).getValue('carbohydrate')).toMatchObject({
      amount: 30,
      isLowerBound: true,
    });
  });

  test('amounts per serving become amounts per 100 g', () => {
    const { food } = readLabel(
      'us',
      { protein: '24' },
      { basis: 'serving', servingSize: '1 scoop (30g)' }
    );
    expect(food).toMatchObject({
      amounts: { protein: 80 },
      serving: { label: '1 scoop', grams: 30 },
    });
  });

  test('saving keeps a nutrient that the catalog lacks', () => {
    const saved = { name: 'Kelp', group: 'other', amounts: { fat: 1, chromium: 5 } } as const;
    const { food } = readLabelForm(createSavedForm(saved, context), { ...context, saved });
    expect(food.amounts).toEqual(saved.amounts);
  });

  test('a saved label reopens as it was typed', () => {
    const form = createForm(
      'eu',
      { salt: '3,0', fat: '<0.5', 'vitamin-d': '400 IU' },
      { basis: '100ml', density: '1.03', servingSize: '250ml' }
    );
    const reopened = createSavedForm(readLabelForm(form, context).food, context);
    expect(reopened).toEqual({ ...form, extraKeys: Object.keys(form.lines) });
  });
});

describe('servings and volumes', () => {
  test.each([
    ['30', { label: null, grams: 30 }],
    ['2/3 cup (55g)', { label: '2/3 cup', grams: 55 }],
    ['28 g (about 15 chips)', { label: 'about 15 chips', grams: 28 }],
    ['1 oz (28g)', { label: '1 oz', grams: 28 }],
    ['1 container (6 oz) (170 g)', { label: '1 container (6 oz)', grams: 170 }],
    ['1봉지 120g', { label: '1봉지', grams: 120 }],
    ['1 1/2 oz', { grams: 42.5243 }],
    ['8 fl oz (240 mL)', { millilitres: 240 }],
  ])('%s is the serving %j', (text, expected) => {
    expect(parseServingSize(text, locale).size).toMatchObject(expected);
  });

  test.each(['1 bar', '0', '-30 g', '20 kg'])('%s is refused as a serving', (text) => {
    expect(parseServingSize(text, locale).error).toBeDefined();
  });

  test.each<Partial<LabelForm>>([{ basis: '100ml' }, { basis: 'serving', servingSize: '250 ml' }])(
    '%j needs a density',
    (changes) => {
      expect(readLabel('eu', MACROS, changes).errors).toEqual({
        density: expect.stringContaining('Millilitres'),
      });
    }
  );

  test.each([{ density: '1.25' }, { servingSize: '200 ml (250 g)' }])(
    '%j gives the weight of 100 ml',
    (changes) => {
      expect(readLabel('eu', MACROS, { basis: '100ml', ...changes }).food.amounts.protein).toBe(8);
    }
  );
});

describe('water', () => {
  test('is not measured unless it is given', () => {
    expect(readLabel('us', MACROS).getValue('water')).toBeUndefined();
  });

  test('is estimated by difference on request', () => {
    const { getValue } = readLabel(
      'eu',
      { ...MACROS, fiber: '5', salt: '1' },
      { isWaterEstimated: true }
    );
    expect(getValue('water')).toMatchObject({ amount: 44, origin: 'estimated' });
  });
});

describe('validation', () => {
  test.each<[LabelFormatId, Lines, string, string]>([
    ['us', { protein: '101' }, 'protein', 'Protein cannot be 101 g in 100 g'],
    ['us', { protein: '60', fat: '50' }, 'protein', 'Protein and fat (110 g together)'],
    ['us', { protein: '50', sugars: '60' }, 'sugars', 'Protein and sugars'],
    ['eu', { carbohydrate: '60', fiber: '50' }, 'carbohydrate', '110 g'],
    [
      'us',
      { carbohydrate: '10', sugars: '12' },
      'sugars',
      'Sugars (12 g) cannot be more than carbohydrate (10 g)',
    ],
    ['eu', { carbohydrate: '7', fiber: '17', sugars: '9' }, 'sugars', 'carbohydrate (7 g)'],
    ['us', { carbohydrate: '7', fiber: '17' }, 'fiber', 'European'],
    ['us', { fat: '2', 'saturated-fat': '5' }, 'saturated-fat', 'fat (2 g)'],
    ['us', { energy: '1500' }, 'energy', 'Energy cannot be 1,500 kcal'],
    ['eu', { salt: '3', sodium: '100' }, 'salt', 'disagree'],
    ['us', { fat: '-1' }, 'fat', 'negative'],
    ['us', { fat: 'lots' }, 'fat', 'not an amount'],
    ['us', { fat: '<30' }, 'fat', 'too much for a trace'],
    ['us', { sugars: '5%' }, 'sugars', 'no daily amount'],
    ['us', { 'vitamin-a': '500 IU' }, 'vitamin-a', 'depend on its form'],
  ])('a %s label with %j is refused at %s', (format, lines, key, message) => {
    expect(readLabel(format, lines).errors).toEqual({
      [`lines.${key}`]: expect.stringContaining(message),
    });
  });

  test.each<[string, Lines]>([
    ['13.6 g', { energy: '130', fat: '14' }],
    ['100 g', { fat: '41', carbohydrate: '60' }],
    ['30 g', { carbohydrate: '10', sugars: '10.4' }],
    ['5 g', { carbohydrate: '<1', sugars: '0.5' }],
  ])('label rounding allows a serving of %s with %j', (servingSize, lines) => {
    expect(readLabel('us', lines, { basis: 'serving', servingSize }).errors).toEqual({});
  });

  test('rounding never stores more than 100 g in 100 g', () => {
    expect(
      readLabel('us', { fat: '14' }, { basis: 'serving', servingSize: '13.6' }).food.amounts.fat
    ).toBe(100);
  });

  test('energy far from the macros is queried', () => {
    expect(readLabel('us', { ...MACROS, energy: '520' }).energyQuery).toContain('about 250 kcal');
  });

  test.each([
    { ...MACROS, energy: '260' },
    { protein: '10', energy: '500' },
  ])('energy in %j is not queried', (lines) => {
    expect(readLabel('us', lines).energyQuery).toBeNull();
  });

  test('the schema reports the name and a line together', () => {
    const { error } = createLabelSchema(context, ['test']).safeParse(
      createForm('us', { fat: 'x' })
    );
    expect(error?.issues.map(({ path }) => path)).toEqual([['name'], ['lines', 'fat']]);
  });

  test('a food that may contain pork is not free of meat', () => {
    expect(readLabel('us', {}, { freeOf: ['meat', 'egg'] }).food.freeOf).toEqual(['egg']);
  });
});

describe('changing the layout', () => {
  test('keeps typed lines visible', () => {
    const form = changeLabelLayout(createForm('us', { iron: '2' }), { format: 'eu' }, context);
    expect(form).toMatchObject({ lines: { iron: '2' }, extraKeys: ['iron'] });
  });

  test.each([{ format: 'eu' }, { format: 'au' }, { format: 'kr' }, { basis: 'serving' }] as const)(
    'to %j keeps the values of a copy',
    async (changes) => {
      const original = (await catalog.get('usda-12061'))!;
      const copyForm = createCopyForm(original, 'us', context);
      const { food, errors } = readLabelForm(
        changeLabelLayout(copyForm, changes, { ...context, original }),
        context,
        original
      );
      expect(errors.size).toBe(0);
      for (const [id, { amount }] of original.values) {
        expect([id, readOwnValue(food, id)?.amount]).toEqual([id, expect.closeTo(amount, 1)]);
      }
    }
  );
});
