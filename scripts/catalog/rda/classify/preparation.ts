import { removeParenthetical } from '../segments';

export type Preparation =
  | 'raw'
  | 'frozen'
  | 'cooked'
  | 'fried'
  | 'porridge'
  | 'canned'
  | 'smoked'
  | 'dried'
  | 'powder'
  | 'salted'
  | 'fermented'
  | 'extract';

const PREPARATIONS: Readonly<Record<string, Preparation | undefined>> = {
  생것: 'raw',
  냉동: 'frozen',
  삶은것: 'cooked', // Boiled
  끓인것: 'cooked', // Simmered
  데친것: 'cooked', // Blanched
  찐것: 'cooked', // Steamed
  구운것: 'cooked', // Grilled or baked
  볶은것: 'cooked', // Roasted
  불린것: 'cooked', // Soaked
  밥: 'cooked', // Boiled grain
  '물에 탄것': 'cooked', // Dissolved in water
  '물에 섞은것': 'cooked', // Mixed with water
  튀긴것: 'fried',
  죽: 'porridge',
  미음: 'porridge', // Gruel
  통조림: 'canned',
  훈제: 'smoked',
  조미훈제: 'smoked', // Seasoned and smoked
  말린것: 'dried',
  동결건조: 'dried', // Freeze-dried
  동건품: 'dried', // Frozen and dried
  '삶아서 말린것': 'dried', // Boiled and dried
  '쪄서 말린것': 'dried', // Steamed and dried
  '조미하여 말린것': 'dried', // Seasoned and dried
  '소금에 절여 말린것': 'dried', // Salted and dried
  가루: 'powder',
  환: 'powder', // Pellets
  염장: 'salted',
  염절임: 'salted', // Brined
  장조림: 'salted', // Simmered in soy sauce
  조린것: 'salted', // Simmered in soy sauce and sugar
  젓갈: 'fermented',
  양념젓갈: 'fermented', // Seasoned and fermented
  추출: 'extract',
};

export function getPreparation(segment: string): Preparation | undefined {
  return PREPARATIONS[removeParenthetical(segment)];
}

/** Names list their steps in order, so a food that is "dried, boiled" is cooked. */
export function getFinalPreparation(segments: readonly string[]): Preparation | undefined {
  return segments.map(getPreparation).findLast((preparation) => preparation !== undefined);
}
