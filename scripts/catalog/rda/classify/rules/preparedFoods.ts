import type { Category } from '../rule';

export const PREPARED_FOODS: Category = {
  name: 'Prepared foods',
  defaults: {
    group: 'other',
    family: 'Prepared dishes',
    kind: 'mixedDish',
    isPlant: false,
    addedSugarsRule: 'unknown',
  },
  everydayPreparations: [],
  rules: [
    {
      kind: 'appetizer',
      others: {
        김말이튀김: 'Fried seaweed rolls',
        돈저냐: 'Korean meatballs',
        미트볼: 'Meatballs',
        치즈스틱: 'Cheese sticks',
        크로켓: 'Croquette',
      },
    },
    { kind: 'sandwichOrPizza', others: { 만두: 'Dumplings', 초밥: 'Sushi' } },
    { kind: 'dryDishMix', others: { '라면, 조리전': 'Dry instant ramen' } },
    {
      family: 'Soups',
      kind: 'soup',
      others: {
        라면: 'Instant ramen',
        스프: 'Instant soup',
        사골국: 'Beef bone broth',
        '냉면 육수': 'Cold noodle broth',
      },
    },
    { family: 'Soups', kind: 'dip', others: { '냉면 육수, 농축': 'Noodle broth concentrate' } },
    {
      family: 'Sandwiches and burgers',
      kind: 'sandwichOrPizza',
      others: { 샌드위치: 'Sandwich', 햄버거: 'Hamburger', 핫도그: 'Corn dog' },
    },
    { family: 'Pizza', kind: 'sandwichOrPizza', others: { 피자: 'Pizza' } },
  ],
};
