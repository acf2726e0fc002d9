import type { FoodRepository } from '@/lib/catalog/foodRepository';
import {
  createEmptyForm,
  createSavedForm,
  type LabelContext,
  type LabelForm,
} from '@/lib/nutrition/own/label/labelForm';
import { readLabelForm } from '@/lib/nutrition/own/label/readLabelForm';

import { createOwnFood } from './createOwnFood';
import { importCsv } from './importCsv';
import { openBuiltCatalog } from '../support/builtCatalog';

const US_FORM: LabelForm = {
  ...createEmptyForm('Bar', 'us'),
  servingSize: '1 bar (50 g)',
  lines: { protein: '20', calcium: '20% DV', fiber: '<1' },
};
const EU_FORM: LabelForm = {
  ...createEmptyForm('Bar', 'eu'),
  lines: { 'energy-kj': '1046', carbohydrate: '7', fiber: '17', salt: '3' },
};

let catalog: FoodRepository;
let context: LabelContext;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
  const locale = { decimalSeparator: '.', digitGroupingSeparator: ',' };
  context = { nutrients: catalog.nutrients(), locale };
});

async function importOverForm(form: LabelForm, csvText: string) {
  const typedFood = createOwnFood(form.name, {}, readLabelForm(form, context).food);
  const [food] = await importCsv(catalog, csvText, [typedFood]);
  return { food, reopenedForm: createSavedForm(food, context) };
}

test('an import replaces only the changed line, on the label’s basis', async () => {
  const { reopenedForm } = await importOverForm(US_FORM, 'name,protein\nBar,30');
  expect(reopenedForm.lines).toEqual({ ...US_FORM.lines, protein: '15' });
});

test('an imported serving is added to a label per 100 g', async () => {
  const { reopenedForm } = await importOverForm(EU_FORM, 'name,serving_g,fiber\nBar,40,17');
  expect(reopenedForm).toMatchObject({ servingSize: '40 g', lines: EU_FORM.lines });
});

describe.each([US_FORM, EU_FORM])('a reopened $format label', (form) => {
  test.each(['energy', 'sodium', 'salt', 'carbohydrate', 'net-carbs', 'zinc', 'serving_g'])(
    'gives the stored amounts after an import of %s',
    async (column) => {
      const { food, reopenedForm } = await importOverForm(form, `name,fat,${column}\nBar,1,30`);
      expect(readLabelForm(reopenedForm, context).food.amounts).toEqual(food.amounts);
    }
  );
});
