import type { FoodRepository } from '@/lib/catalog/foodRepository';
import { resolveHomeTables } from '@/lib/nutrition/homeTables';
import { NUTRIENT_ROLES } from '@/lib/nutrition/nutrientRoles';
import { QUESTIONS, type Question } from '@/lib/nutrition/ranking/questions';
import { createDefaultContext } from '@/lib/nutrition/ranking/rankingQuery';
import { DEFAULT_VIEW } from '@/lib/nutrition/ranking/rankingView';
import { listQuestionIds, listTargetSections } from '@/lib/nutrition/ranking/targetOptions';
import { selectTarget } from '@/lib/nutrition/ranking/viewChanges';
import { createNameSearch } from '@/lib/search/nameSearch';

import { openBuiltCatalog } from '../support/builtCatalog';
import { listRows, loadRanking } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';

let catalog: FoodRepository;

beforeAll(async () => {
  catalog = await openBuiltCatalog();
});

const getContext = (source: FoodRepository) => createDefaultContext(source.nutrients(), []);
const getAnswerView = ({ target, defaults }: Question) =>
  selectTarget(DEFAULT_VIEW, target, defaults);

test.each(['US', 'KR'] as const)(
  'every question that is offered in %s has at least 20 foods',
  async (country) => {
    const homeTables = resolveHomeTables(catalog.getDetails().tables, country, null);
    const questionIds = listQuestionIds({ ...getContext(catalog), homeTables });
    expect(questionIds.length).toBeGreaterThanOrEqual(8);
    for (const id of questionIds) {
      const { ranking } = await loadRanking(catalog, {
        ...getAnswerView(QUESTIONS[id]),
        homeTables,
      });
      expect(ranking.rowCount).toBeGreaterThanOrEqual(20);
    }
  }
);

test.each(['US', 'KR'] as const)('"Best all-round" is offered once in %s', (country) => {
  const homeTables = resolveHomeTables(catalog.getDetails().tables, country, null);
  const questionIds = listQuestionIds({ ...getContext(catalog), homeTables });
  expect(questionIds.filter((id) => QUESTIONS[id].title === 'Best all-round')).toHaveLength(1);
});

test('"Strong bones" has mostly dairy foods in its top ten', async () => {
  const topRows = listRows(await loadRanking(catalog, getAnswerView(QUESTIONS.bones))).slice(0, 10);
  expect(topRows.filter((row) => row.food.group === 'dairy').length).toBeGreaterThan(5);
});

test("a question's filters end when another target is selected", () => {
  expect(selectTarget(getAnswerView(QUESTIONS.iron), DEFAULT_VIEW.target)).toEqual(DEFAULT_VIEW);
});

test('a named ratio is offered only if the catalog has both its nutrients', () => {
  const sections = listTargetSections(
    getContext(createTestCatalog(['Kale', { protein: 4, leucine: 0.2, sodium: 40 }]))
  );
  const ratioIds = sections
    .find((section) => section.title === 'Ratios')!
    .items.map((option) => option.id);
  expect(ratioIds).toEqual(['leucine-per-protein', 'custom-ratio']);
});

test.each([
  ['칼슘', 'calcium'],
  ['단백질', 'protein'],
  ['비타민C', 'vitamin-c'],
  ['phosphorus', 'phosphorus'],
  ['phosphorus to protein', 'phosphorus-per-protein'],
  ['sodium potassium ratio', 'sodium-per-potassium'],
  ['dash', 'heart-health'],
])('the query "%s" finds %s first', (query, expectedId) => {
  const options = listTargetSections(getContext(catalog)).flatMap((section) => section.items);
  expect(createNameSearch(options)(query).items[0].id).toBe(expectedId);
});

test('each main nutrient is described in two sentences', () => {
  expect([...NUTRIENT_ROLES.values()].filter((text) => text.split('. ').length !== 2)).toEqual([]);
});
