import type { Category } from '../rule';

export const OTHER_FOODS: Category = {
  name: 'Other foods',
  defaults: {
    group: 'other',
    family: 'Nutrition drinks and powders',
    kind: 'driedVegetable',
    isPlant: true,
    addedSugarsRule: 'none',
  },
  everydayPreparations: [],
  rules: [
    {
      family: 'Savory snacks',
      kind: 'driedMeat',
      isPlant: false,
      others: {
        '갈색 거저리': 'Mealworms',
        누에: 'Silkworms',
        메뚜기: 'Grasshoppers',
        쌍별귀뚜라미: 'Crickets',
        장수풍뎅이: 'Rhinoceros beetle',
        '흰점박이 꽃무지': 'Flower chafer beetle',
      },
    },
    {
      group: 'seafood',
      family: 'Shellfish',
      kind: 'rawSeafood',
      isPlant: false,
      others: { 달팽이: 'Snails' },
    },
    {
      family: 'Water and soft drinks',
      kind: 'beverage',
      others: { 고로쇠나무: 'Maple sap', 수세미: 'Sponge gourd sap' },
    },
    {
      kind: 'proteinPowder',
      addedSugarsRule: 'unknown',
      isPlant: false,
      others: { '단백질 보충제': 'Protein powder' },
    },
    {
      kind: 'yeastOrGelatin',
      addedSugarsRule: 'unknown',
      isPlant: false,
      others: { 프로폴리스: 'Propolis' },
    },
    {
      family: 'Baking ingredients',
      kind: 'leavening',
      others: { '팽창제, 베이킹파우더': 'Baking powder' },
    },
    { family: 'Baking ingredients', kind: 'yeastOrGelatin', others: { '팽창제, 효모': 'Yeast' } },
  ],
};
