import type { Category } from '../rule';

export const BEVERAGES: Category = {
  name: 'Beverages',
  defaults: {
    group: 'other',
    family: 'Water and soft drinks',
    kind: 'beverage',
    isPlant: true,
    addedSugarsRule: 'unknown',
  },
  everydayPreparations: [],
  rules: [
    {
      addedSugarsRule: 'all',
      everyday: {
        '탄산 음료, 콜라': 'Cola',
        '탄산 음료, 진저에일': 'Ginger ale',
        '탄산 음료, 레몬소다': 'Lemon-lime soda',
        '탄산 음료, 소다수': 'Club soda',
        토닉워터: 'Tonic water',
      },
      others: { '탄산 음료': 'Soft drink', '이온 음료': 'Sports drink' },
    },
    {
      isPlant: false,
      others: {
        '탄산 음료, 요구르트소다': 'Yogurt soda',
        '젖산 음료': 'Cultured milk drink',
        '혼합 음료, 꿀 함유': 'Honey drink',
      },
    },
    { family: 'Frozen desserts', kind: 'milk', isPlant: false, others: { 셰이크: 'Milkshake' } },
    { family: 'Juice', kind: 'juice', others: { '채소 주스': 'Vegetable juice' } },
  ],
};
