import type { Category } from '../rule';

export const NUTS: Category = {
  name: 'Nuts and seeds',
  defaults: {
    group: 'nut',
    family: 'Nuts and seeds',
    kind: 'nuts',
    isPlant: true,
    addedSugarsRule: 'none',
  },
  everydayPreparations: ['raw', 'dried', 'cooked'],
  rules: [
    {
      everyday: {
        '개암, 헤이즐넛': 'Hazelnuts',
        땅콩: 'Peanuts',
        '마카다미아, 조미': 'Macadamia nuts',
        밤: 'Chestnuts',
        브라질너트: 'Brazil nuts',
        삼씨: 'Hemp seeds',
        아마씨: 'Flaxseed',
        아몬드: 'Almonds',
        잣: 'Pine nuts',
        참깨: 'Sesame seeds',
        '참깨, 검은색': 'Sesame seeds',
        치아씨: 'Chia seeds',
        캐슈너트: 'Cashews',
        피스타치오: 'Pistachios',
        피칸: 'Pecans',
        해바라기씨: 'Sunflower seeds',
        호두: 'Walnuts',
        호박씨: 'Pumpkin seeds',
      },
    },
    { kind: 'nutFlour', everyday: { 코코넛: 'Coconut' } },
    {
      family: 'Cream and creamers',
      kind: 'coconutMilk',
      everyday: { '코코넛, 코코넛밀크': 'Coconut milk' },
    },
    { family: 'Juice', kind: 'juice', everyday: { 코코넛수: 'Coconut water' } },
    {
      group: 'grain',
      family: 'Pasta and noodles',
      kind: 'dryPasta',
      others: { '도토리, 국수': 'Acorn noodles' },
    },
    { family: 'Baking ingredients', kind: 'starch', others: { '도토리묵, 가루': 'Acorn starch' } },
    {
      family: 'Prepared dishes',
      kind: 'salad',
      others: { 도토리묵: 'Acorn starch jelly', 잣두부: 'Pine nut curd' },
    },
    {
      family: 'Prepared dishes',
      kind: 'cookedHotCereal',
      addedSugarsRule: 'unknown',
      others: { 잣죽: 'Pine nut porridge', 참깨죽: 'Sesame porridge' },
    },
    {
      family: 'Candy and chocolate',
      kind: 'candy',
      addedSugarsRule: 'unknown',
      others: { '참깨 과자': 'Sesame brittle' },
    },
  ],
};
