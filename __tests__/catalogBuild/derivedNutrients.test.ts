import { type AddedSugarsRule, deriveAmounts } from '@/lib/nutrition/derivedNutrients';

import { createValues } from './sourceFixtures';

type Amounts = Record<string, number>;

const BCAAS = { leucine: 0.1, isoleucine: 0.2, valine: 0.3 };
const OTHER_ESSENTIALS = {
  histidine: 1,
  lysine: 2,
  methionine: 3,
  phenylalanine: 4,
  threonine: 5,
  tryptophan: 6,
};

function deriveAmount(
  nutrientId: string,
  amounts: Amounts,
  addedSugarsRule: AddedSugarsRule = 'unknown',
  group = 'other'
) {
  return deriveAmounts({
    values: createValues(amounts),
    withheldValues: new Map(),
    addedSugarsRule,
    group,
  }).get(nutrientId);
}

test.each<[string, Amounts, number]>([
  ['net-carbs', { carbohydrate: 10.1, fiber: 2.2 }, 7.9],
  ['net-carbs', { carbohydrate: 1, fiber: 1.2 }, 0],
  ['salt', { sodium: 400 }, 1],
  ['bcaas', BCAAS, 0.6],
  ['essential-amino-acids', { ...BCAAS, ...OTHER_ESSENTIALS }, 21.6],
  ['epa-dha', { epa: 0.1, dha: 0.2 }, 0.3],
  ['ala', { 'measured-ala': 0, 'total-linolenic-acid': 2 }, 0],
  ['ala', { 'total-linolenic-acid': 2 }, 2],
  ['ala', { 'total-linolenic-acid': 2, gla: 0.3, 'other-linolenic-isomers': 0.1 }, 1.6],
  ['omega-3', { 'measured-ala': 17 }, 17],
  ['omega-3', { 'total-linolenic-acid': 1, gla: 0.1, epa: 0.2, dpa: 0.3, dha: 0.4 }, 1.8],
  ['omega-6', { 'total-linoleic-acid': 2, cla: 0.1, 'total-arachidonic-acid': 0.3 }, 2.2],
  ['omega-6', { 'total-linoleic-acid': 2, 'linoleic-acid': 1.5, gla: 0.2 }, 1.7],
  ['niacin-equivalents', { niacin: 2, tryptophan: 0.06 }, 3],
])('%s of %j is %d', (nutrientId, amounts, expected) => {
  expect(deriveAmount(nutrientId, amounts)).toBe(expected);
});

test.each<[string, Amounts]>([
  ['net-carbs', { carbohydrate: 10 }],
  ['salt', {}],
  ['bcaas', { leucine: 1, valine: 1 }],
  ['essential-amino-acids', BCAAS],
  ['epa-dha', { dha: 1 }],
  ['ala', { gla: 1 }],
  ['omega-3', { epa: 0, dha: 0 }],
  ['omega-6', { gla: 1 }],
  ['niacin-equivalents', { niacin: 2 }],
])('%s of %j is not measured', (nutrientId, amounts) => {
  expect(deriveAmount(nutrientId, amounts)).toBeUndefined();
});

test.each<[AddedSugarsRule, Amounts, number | undefined]>([
  ['unknown', { sugars: 0 }, 0],
  ['unknown', { sugars: 9 }, undefined],
  ['none', { sugars: 9 }, 0],
  ['none', {}, 0],
  ['all', { sugars: 9 }, 9],
  ['all', {}, undefined],
])('added sugars with the rule "%s" and %j are %s', (rule, amounts, expected) => {
  expect(deriveAmount('added-sugars', amounts, rule)).toBe(expected);
});

test('omega-3 in seafood needs EPA and DHA', () => {
  expect(deriveAmount('omega-3', { 'measured-ala': 0.1 }, 'none', 'seafood')).toBeUndefined();
});

test('does not derive a total that the source gives', () => {
  expect(deriveAmount('omega-3', { 'omega-3': 2, 'measured-ala': 1 })).toBeUndefined();
});

test('does not derive a total with a withheld part', () => {
  const food = {
    values: createValues({ 'measured-ala': 1 }),
    withheldValues: new Map([['dha', {}]]),
  };
  expect(deriveAmounts(food).has('omega-3')).toBe(false);
});
