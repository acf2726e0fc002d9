import type { Category } from '../rule';

export const MUSHROOMS: Category = {
  name: 'Mushrooms',
  defaults: {
    group: 'vegetable',
    family: 'Mushrooms',
    kind: 'vegetable',
    isPlant: true,
    addedSugarsRule: 'none',
  },
  everydayPreparations: ['raw', 'cooked', 'canned'],
  rules: [
    {
      everyday: {
        양송이버섯: 'White mushrooms',
        '양송이버섯, 갈색양송이': 'Brown mushrooms',
        포타벨라: 'Portabella mushrooms',
      },
    },
    {
      everydayPreparations: ['cooked', 'canned'],
      everyday: {
        표고버섯: 'Shiitake mushrooms',
        느타리버섯: 'Oyster mushrooms',
        큰느타리버섯: 'King oyster mushrooms',
        팽이버섯: 'Enoki mushrooms',
        잎새버섯: 'Maitake mushrooms',
      },
      others: {
        검은비늘버섯: 'Scalycap mushrooms',
        나도팽나무버섯: 'Nameko mushrooms',
        노루궁뎅이버섯: "Lion's mane mushrooms",
        능이버섯: 'Scaly tooth mushrooms',
        꽃송이버섯: 'Cauliflower mushrooms',
        목이버섯: 'Wood ear mushrooms',
        풀버섯: 'Straw mushrooms',
        '느타리버섯, 노랑느타리버섯': 'Gold oyster mushrooms',
        '느타리버섯, 분홍느타리버섯': 'Pink oyster mushrooms',
        동충하초: 'Cordyceps',
        밤버섯: 'Bambeoseot mushrooms',
        버들송이버섯: 'Poplar mushrooms',
        상황버섯: 'Sanghwang mushrooms',
        아위버섯: 'Ferula mushrooms',
        영지버섯: 'Reishi mushrooms',
      },
    },
  ],
};
