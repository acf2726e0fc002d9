import {
  createEmptyFormValues,
  createFormValues,
  createProfileFormSchema,
  getCoverageWarning,
  type ProfileFormContext,
  type ProfileFormValues,
} from '@/lib/nutrition/person/profileForm';

const CONTEXT: ProfileFormContext = {
  locale: { decimalSeparator: '.', digitGroupingSeparator: ',' },
  energyUnit: 'kcal',
};

function parseForm(changes: Partial<ProfileFormValues>, context = CONTEXT) {
  const values = {
    ...createEmptyFormValues('us'),
    name: 'Mina',
    age: '30',
    sex: 'female',
    ...changes,
  };
  return createProfileFormSchema(['Theo'], context).safeParse(values);
}

test.each<[Partial<ProfileFormValues>, object]>([
  [{}, { age: 30, weightKg: null, energyKcal: null }],
  [{ age: ' 2.5 ' }, { age: 2 }],
  [{ age: '18 months' }, { age: 1 }],
  [{ age: '41 years' }, { age: 41 }],
  [{ weightKg: '62,5' }, { weightKg: 62.5 }],
  [{ weightKg: '154 lbs' }, { weightKg: expect.closeTo(69.85) }],
  [{ energyKcal: '2,200' }, { energyKcal: 2200 }],
  [{ energyKcal: '8368 kJ' }, { energyKcal: 2000 }],
  [{ sex: 'male', maternalStatus: 'pregnancy' }, { maternalStatus: 'none' }],
])('the form with %j gives %j', (changes, expected) => {
  expect(parseForm(changes).data).toMatchObject(expected);
});

test.each([
  ['name', 'theo', 'Another profile has this name.'],
  ['age', '9 months', 'Pith has targets from age 1.'],
  ['age', '1994', 'Type an age of 120 or less.'],
  ['age', '', 'Type the age in years, such as 30.'],
  ['sex', '', 'Choose one, since targets differ by sex.'],
  ['weightKg', '0', 'Type a weight of 5 kg or more.'],
])('the %s "%s" is refused', (field, text, message) => {
  expect(parseForm({ [field]: text }).error?.issues).toMatchObject([{ path: [field], message }]);
});

test('an energy need in kJ reopens as it was typed', () => {
  const context = { ...CONTEXT, energyUnit: 'kJ' } as const;
  expect(
    createFormValues(parseForm({ energyKcal: '8700' }, context).data!, context).energyKcal
  ).toBe('8700');
});

test.each([
  ['korea', expect.stringContaining('no Korean reference intakes for breastfeeding')],
  ['us', null],
] as const)('the coverage warning for breastfeeding on the standard %s', (standardId, expected) => {
  const values = { age: '30', sex: 'female', maternalStatus: 'lactation', standardId } as const;
  expect(getCoverageWarning(values, CONTEXT.locale)).toEqual(expected);
});
