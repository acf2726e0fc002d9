import type { Category } from '../rule';

export const DAIRY: Category = {
  name: 'Milk and milk products',
  defaults: {
    group: 'dairy',
    family: 'Milk and milk alternatives',
    kind: 'milk',
    isPlant: false,
    addedSugarsRule: 'unknown',
  },
  everydayPreparations: [],
  rules: [
    {
      addedSugarsRule: 'none',
      everyday: { 우유: 'Milk', '우유, 저지방우유': 'Milk', 산양유: 'Goat milk' },
      others: { 모유: 'Human milk' },
    },
    { others: { '우유, 가공우유': 'Flavored milk' } },
    { kind: 'condensedMilk', others: { 연유: 'Condensed milk' } },
    {
      kind: 'milkPowder',
      addedSugarsRule: 'none',
      others: { '분유, 전지': 'Milk powder', '분유, 탈지': 'Milk powder' },
    },
    {
      group: 'other',
      family: 'Infant formula',
      kind: 'infantFormulaPowder',
      others: { 분유: 'Infant formula' },
    },
    {
      family: 'Yogurt',
      kind: 'yogurt',
      everyday: { '요구르트, 호상, 플레인': 'Yogurt' },
      others: { '요구르트, 호상': 'Fruit yogurt', 요구르트: 'Drinking yogurt' },
    },
    {
      family: 'Cheese',
      kind: 'cheese',
      addedSugarsRule: 'none',
      everyday: {
        '치즈, 고다': 'Gouda',
        '치즈, 카망베르': 'Camembert',
        '치즈, 모차렐라': 'Mozzarella',
        '치즈, 브리': 'Brie',
        '치즈, 블루': 'Blue cheese',
        '치즈, 체다': 'Cheddar',
        '치즈, 크림': 'Cream cheese',
      },
      others: { '치즈, 브릭': 'Brick cheese', 치즈: 'Cheese' },
    },
    {
      family: 'Cheese',
      kind: 'gratedCheese',
      addedSugarsRule: 'none',
      everyday: { '치즈, 파르메산(파마산)': 'Parmesan' },
    },
    {
      family: 'Cheese',
      kind: 'ricotta',
      addedSugarsRule: 'none',
      everyday: { '치즈, 리코타': 'Ricotta' },
    },
    {
      family: 'Cheese',
      kind: 'cottageCheese',
      addedSugarsRule: 'none',
      everyday: { '치즈, 카테지': 'Cottage cheese' },
    },
    {
      family: 'Cream and creamers',
      kind: 'cream',
      addedSugarsRule: 'none',
      everyday: { '크림, 생크림': 'Heavy cream' },
    },
    {
      family: 'Cream and creamers',
      kind: 'cream',
      others: { 크림: 'Whipping cream', 커피크리머: 'Coffee creamer' },
    },
    {
      family: 'Cream and creamers',
      kind: 'creamerPowder',
      others: { '커피크리머, 가루': 'Coffee creamer' },
    },
    {
      family: 'Frozen desserts',
      kind: 'iceCream',
      everyday: { '아이스크림, 바닐라맛': 'Ice cream', 셔벗: 'Sherbet' },
      others: { 아이스크림: 'Ice cream', 아이스밀크: 'Ice milk' },
    },
  ],
};
