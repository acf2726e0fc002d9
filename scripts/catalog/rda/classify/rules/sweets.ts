import type { Category } from '../rule';

export const SWEETS: Category = {
  name: 'Sugars and sweets',
  defaults: {
    group: 'other',
    family: 'Candy and chocolate',
    kind: 'candy',
    isPlant: false,
    addedSugarsRule: 'unknown',
  },
  everydayPreparations: [],
  rules: [
    {
      family: 'Sugars and syrups',
      kind: 'sugar',
      addedSugarsRule: 'all',
      isPlant: true,
      others: {
        설탕: 'Sugar',
        '설탕, 황설탕': 'Brown sugar',
        '설탕, 흑설탕': 'Brown sugar',
        과당: 'Fructose',
        포도당: 'Glucose',
      },
    },
    {
      family: 'Sugars and syrups',
      kind: 'honeyOrJam',
      addedSugarsRule: 'all',
      everyday: { 꿀: 'Honey' },
    },
    {
      family: 'Sugars and syrups',
      kind: 'honeyOrJam',
      addedSugarsRule: 'all',
      isPlant: true,
      others: { 당밀: 'Molasses' },
    },
    {
      family: 'Sugars and syrups',
      kind: 'syrup',
      addedSugarsRule: 'all',
      isPlant: true,
      everyday: { '시럽, 단풍나무': 'Maple syrup' },
      others: { 시럽: 'Syrup', 물엿: 'Starch syrup', 조청: 'Korean grain syrup' },
    },
    {
      family: 'Sugars and syrups',
      kind: 'syrup',
      others: { '시럽, 초콜릿': 'Chocolate syrup', '시럽, 캐러멜': 'Caramel syrup' },
    },
    {
      family: 'Nutrition drinks and powders',
      kind: 'yeastOrGelatin',
      others: { '로열 젤리': 'Royal jelly' },
    },
    { kind: 'chewingGum', addedSugarsRule: 'all', others: { 껌: 'Chewing gum' } },
    {
      kind: 'hardCandy',
      addedSugarsRule: 'all',
      others: { '사탕, 드롭스': 'Hard candy', '사탕, 박하사탕': 'Hard candy' },
    },
    {
      addedSugarsRule: 'all',
      others: { 젤리: 'Gummy candy', '사탕, 마시멜로': 'Marshmallows', 엿: 'Rice taffy' },
    },
    {
      everyday: {
        '초콜릿, 다크 초콜릿': 'Dark chocolate',
        '초콜릿, 밀크 초콜릿': 'Milk chocolate',
        '초콜릿, 화이트 초콜릿': 'White chocolate',
      },
    },
    {
      family: 'Puddings and desserts',
      kind: 'pudding',
      others: { 커스터드: 'Custard', 푸딩: 'Pudding', 젤라틴: 'Gelatin dessert' },
    },
  ],
};
