import type { Category } from '../rule';

export const TEAS: Category = {
  name: 'Teas and coffee',
  defaults: {
    group: 'other',
    family: 'Coffee and tea',
    kind: 'beverage',
    isPlant: true,
    addedSugarsRule: 'unknown',
  },
  everydayPreparations: [],
  rules: [
    {
      addedSugarsRule: 'none',
      everyday: {
        녹차: 'Green tea',
        홍차: 'Black tea',
        우롱차: 'Oolong tea',
        카모마일차: 'Chamomile tea',
        '커피, 아메리카노(2샷)': 'Coffee',
        '커피, 원두': 'Coffee',
      },
    },
    { kind: 'spirits', addedSugarsRule: 'none', others: { '커피, 에스프레소': 'Espresso' } },
    {
      others: {
        '홍차, 레몬': 'Lemon tea',
        '홍차, 복숭아': 'Peach tea',
        오미자차: 'Omija tea',
        인삼차: 'Ginseng tea',
      },
    },
    {
      isPlant: false,
      others: {
        '커피, 캔': 'Canned coffee',
        '홍차, 밀크티': 'Milk tea',
      },
    },
    {
      family: 'Nutrition drinks and powders',
      kind: 'drinkPowder',
      isPlant: false,
      others: { '코코아, 밀크코코아': 'Cocoa mix', 율무차: "Job's tears tea mix" },
    },
    {
      family: 'Baking ingredients',
      kind: 'cocoaPowder',
      addedSugarsRule: 'none',
      others: { 코코아: 'Cocoa powder' },
    },
    {
      family: 'Jams and sweet spreads',
      kind: 'honeyOrJam',
      others: { 사과차: 'Apple tea', 생강청: 'Ginger tea preserve', 유자청: 'Yuzu tea preserve' },
    },
    {
      kind: 'instantCoffeeOrTea',
      others: { '커피, 커피가루': 'Instant coffee' },
    },
    {
      kind: 'drinkPowder',
      isPlant: false,
      others: {
        '커피, 설탕, 크림': 'Coffee mix',
        카페라테: 'Latte mix',
        녹차라테: 'Green tea latte mix',
      },
    },
  ],
};
