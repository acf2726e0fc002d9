import { CATEGORIES } from '@/scripts/catalog/rda/classify/categories';
import { classifyFood } from '@/scripts/catalog/rda/classify/classifyFood';

const GRAINS = '곡류 및 그 제품';
const PULSES = '두류';
const VEGETABLES = '채소류';
const FRUITS = '과일류';
const MEATS = '육류 및 그 제품';
const SEAFOOD = '어패류 및 그 제품';
const EGGS = '난류';
const MUSHROOMS = '버섯류';
const DAIRY = '우유 및 그 제품';

function classifyName(
  categoryName: string,
  koreanName: string,
  englishName: string | null = 'Food'
) {
  return classifyFood(CATEGORIES.get(categoryName)!, koreanName, englishName);
}

describe('everyday foods', () => {
  it.each([
    ['kimchi', VEGETABLES, '김치, 배추 김치'],
    ['tofu', PULSES, '두부'],
    ['boiled egg white', EGGS, '달걀, 난백, 삶은것'],
    ['cooked rice', GRAINS, '멥쌀, 백미, 밥'],
    ['grilled mackerel', SEAFOOD, '고등어, 구운것'],
    ['dried and then boiled beans', PULSES, '녹두, 말린것, 삶은것'],
  ])('includes %s', (_, category, name) => {
    expect(classifyName(category, name).isEveryday).toBe(true);
  });

  it.each([
    ['a wild herb', VEGETABLES, '곤달비, 생것'],
    ['a powder', VEGETABLES, '브로콜리, 가루'],
    ['dry beans', PULSES, '녹두, 말린것'],
    ['a cultivar', GRAINS, '멥쌀, 백미, 삼광, 밥'],
    ['salted fish viscera', SEAFOOD, '명태, 내장, 양념젓갈(창난젓)'],
    ['raw egg yolk', EGGS, '달걀, 난황, 생것'],
    ['raw shiitake', MUSHROOMS, '표고버섯, 생것'],
    ['bluefin tuna', SEAFOOD, '다랑어, 참다랑어, 구운것'],
    ['raw meat', MEATS, '닭고기, 가슴, 생것'],
  ])('excludes %s', (_, category, name) => {
    expect(classifyName(category, name).isEveryday).toBe(false);
  });

  it('excludes a food without an English name', () => {
    expect(classifyName(PULSES, '두부', null).isEveryday).toBe(false);
  });
});

it.each([
  ['dry rice', 45, GRAINS, '멥쌀, 백미, 생것'],
  ['cooked rice', 140, GRAINS, '멥쌀, 백미, 밥'],
  ['dried kelp', 5, '해조류', '다시마, 말린것'],
  ['fish sauce', 15, SEAFOOD, '멸치, 액젓'],
  ['instant coffee powder', 2, '차류', '커피, 커피가루, 인스턴트'],
  ['prepared instant coffee', 360, '차류', '커피, 커피가루, 물에 탄것(중량 1g)'],
])('gives %s a serving of %p g', (_, grams, category, name) => {
  expect(classifyName(category, name).serving).toEqual({ label: null, grams });
});

it.each([
  ['a raw apple', 'none', FRUITS, '사과, 생것'],
  ['plain milk', 'none', DAIRY, '우유'],
  ['cola', 'all', '음료류', '탄산 음료, 콜라'],
  ['canned peaches', 'unknown', FRUITS, '복숭아, 황도, 통조림'],
  ['strawberry yogurt', 'unknown', DAIRY, '요구르트, 호상, 딸기맛'],
])('gives %s the added sugars rule %p', (_, rule, category, name) => {
  expect(classifyName(category, name).addedSugarsRule).toBe(rule);
});

it.each([
  ['peanut butter', 'nut', '유지류', '땅콩 버터'],
  ['tofu', 'vegetable', PULSES, '두부'],
  ['an egg', 'dairy', '난류', '달걀, 생것'],
])('puts %s in the group %p', (_, group, category, name) => {
  expect(classifyName(category, name).group).toBe(group);
});

it('does not count egg noodles as a plant food', () => {
  expect(classifyName(GRAINS, '에그누들, 말린것').isPlant).toBe(false);
});

it('marks calcium-fortified milk as fortified', () => {
  expect(classifyName(DAIRY, '우유, 강화우유, 고칼슘').isFortified).toBe(true);
});

it('titles beef by its cut and lists the grade last', () => {
  const food = classifyName(
    MEATS,
    '소고기, 한우(1등급), 등심(살치살), 생것',
    'Beef meat, Hanwoo (1 grade), loin (chuck flap), raw'
  );
  expect(food).toMatchObject({ title: 'Beef loin', subtitle: 'Raw, chuck flap, Hanwoo (1 grade)' });
});

it.each(['소고기, 한우(1등급), 등심, 생것', '소고기, 수입산, 사태, 끓인것'])(
  'groups the cut %p with all beef',
  (name) => {
    expect(classifyName(MEATS, name).variantKey).toBe('beef');
  }
);

it("separates a plant's leaves from the plant", () => {
  expect(classifyName(VEGETABLES, '브로콜리, 잎, 생것').variantKey).toBe('broccoli leaves');
});

it('does not mark kimchi as a plant food', () => {
  expect(classifyName(VEGETABLES, '김치, 배추 김치').isPlant).toBe(false);
});
