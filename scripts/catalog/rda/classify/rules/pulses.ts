import type { Category } from '../rule';

export const PULSES: Category = {
  name: 'Pulses',
  defaults: {
    group: 'vegetable',
    family: 'Beans and lentils',
    kind: 'dryBeans',
    isPlant: true,
    addedSugarsRule: 'none',
  },
  everydayPreparations: ['cooked', 'canned'],
  rules: [
    {
      everyday: {
        강낭콩: 'Kidney beans',
        녹두: 'Mung beans',
        대두: 'Soybeans',
        동부: 'Black-eyed peas',
        리마콩: 'Lima beans',
        렌즈콩: 'Lentils',
        병아리콩: 'Chickpeas',
        잠두: 'Fava beans',
        팥: 'Adzuki beans',
      },
      others: { 밤콩: 'Soybeans', 쥐눈이콩: 'Soybeans' },
    },
    {
      family: 'Fresh beans, peas and corn',
      kind: 'vegetable',
      everyday: { 완두: 'Green peas', '완두, 생것': 'Green peas' },
    },
    { others: { '완두, 말린것': 'Dried peas' } },
    {
      family: 'Tofu and meat alternatives',
      kind: 'tofu',
      everyday: { 두부: 'Tofu', '두부, 순두부': 'Tofu', '두부, 연두부': 'Tofu' },
      others: { 비지: 'Okara', '두부, 유부': 'Fried tofu' },
    },
    {
      family: 'Tofu and meat alternatives',
      kind: 'nutFlour',
      others: { '두부, 동두부': 'Dried tofu' },
    },
    {
      family: 'Milk and milk alternatives',
      kind: 'milk',
      addedSugarsRule: 'unknown',
      everyday: { '두유, 대두': 'Soy milk' },
      others: { 두유: 'Soy milk' },
    },
    { family: 'Flour and bran', kind: 'flour', others: { '대두, 콩가루': 'Soy flour' } },
    {
      family: 'Baking ingredients',
      kind: 'bakingMix',
      addedSugarsRule: 'unknown',
      others: {
        '녹두 빈대떡': 'Mung bean pancake mix',
        '녹두 빈대떡가루': 'Mung bean pancake mix',
      },
    },
    { family: 'Pasta and noodles', kind: 'dryPasta', others: { '녹두 국수': 'Mung bean noodles' } },
    { family: 'Prepared dishes', kind: 'salad', others: { 녹두묵: 'Mungbean starch jelly' } },
    {
      family: 'Prepared dishes',
      kind: 'pickle',
      addedSugarsRule: 'unknown',
      others: { 콩조림: 'Soy-simmered beans' },
    },
    {
      family: 'Jams and sweet spreads',
      kind: 'dessertTopping',
      addedSugarsRule: 'unknown',
      others: { '팥, 앙금': 'Adzuki bean paste', '팥, 팥빙수용 단팥': 'Adzuki bean paste' },
    },
  ],
};
