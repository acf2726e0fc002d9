import type { Category } from '../rule';

export const EGGS: Category = {
  name: 'Eggs',
  defaults: {
    group: 'dairy',
    family: 'Eggs',
    kind: 'egg',
    isPlant: false,
    addedSugarsRule: 'none',
  },
  everydayPreparations: ['raw', 'cooked'],
  rules: [
    {
      everyday: { 달걀: 'Egg', '달걀, 수란': 'Egg', '달걀, 부침(달걀프라이)': 'Egg' },
      others: {
        거위알: 'Goose egg',
        기러기알: 'Wild goose egg',
        메추리알: 'Quail egg',
        오리알: 'Duck egg',
      },
    },
    { kind: 'eggWhite', everydayPreparations: ['cooked'], everyday: { '달걀, 난백': 'Egg white' } },
    { kind: 'eggYolk', everydayPreparations: ['cooked'], everyday: { '달걀, 난황': 'Egg yolk' } },
  ],
};
