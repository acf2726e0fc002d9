import type { Category } from '../rule';

export const FATS: Category = {
  name: 'Fats and oils',
  defaults: {
    group: 'other',
    family: 'Oils and cooking fats',
    kind: 'fatOrOil',
    isPlant: true,
    addedSugarsRule: 'none',
  },
  everydayPreparations: [],
  rules: [
    {
      everyday: {
        땅콩기름: 'Peanut oil',
        아마씨유: 'Flaxseed oil',
        아보카도유: 'Avocado oil',
        옥수수기름: 'Corn oil',
        올리브유: 'Olive oil',
        유채씨기름: 'Canola oil',
        참기름: 'Sesame oil',
        코코넛유: 'Coconut oil',
        콩기름: 'Soybean oil',
        포도씨유: 'Grapeseed oil',
        해바라기유: 'Sunflower oil',
        호두유: 'Walnut oil',
      },
      others: { 면실유: 'Cottonseed oil' },
    },
    {
      isPlant: false,
      others: {
        닭기름: 'Chicken fat',
        돼지기름: 'Lard',
        쇠기름: 'Beef tallow',
        쇼트닝: 'Shortening',
      },
    },
    { kind: 'fishOil', isPlant: false, others: { 연어기름: 'Salmon oil' } },
    {
      family: 'Butter and spreads',
      isPlant: false,
      everyday: { 버터: 'Butter', 마가린: 'Margarine' },
    },
    {
      group: 'nut',
      family: 'Nut and seed butters',
      kind: 'nutButter',
      addedSugarsRule: 'unknown',
      everyday: {
        '땅콩 버터': 'Peanut butter',
        '땅콩 버터, 청크': 'Peanut butter',
        '땅콩 버터, 크림': 'Peanut butter',
      },
    },
  ],
};
