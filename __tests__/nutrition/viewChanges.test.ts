import fc from 'fast-check';

import type { Limit } from '@/lib/nutrition/ranking/limit';
import {
  DEFAULT_VIEW,
  INITIAL_VIEW,
  type RankingTarget,
} from '@/lib/nutrition/ranking/rankingView';
import {
  changeView,
  getClearingChanges,
  getPresetLimitChanges,
  getRestoringChanges,
  getScopeChanges,
  selectTarget,
} from '@/lib/nutrition/ranking/viewChanges';
import { PRESETS } from '@/lib/nutrition/scores/presets';

import { ALL_BASES } from './referenceCalculation';
import { listNames, loadRanking } from '../support/loadViews';
import { createTestCatalog } from '../support/testCatalog';

const SODIUM_LIMIT: Limit = { nutrientId: 'sodium', bound: 'max', amount: 140, basis: 'eaten' };
const FIBER: RankingTarget = { kind: 'nutrient', id: 'fiber' };
const HEART_HEALTH: RankingTarget = { kind: 'formula', id: 'heart-health' };

test('any sequence of targets that ends with the first nutrient restores its view', () => {
  const anyTarget = fc.constantFrom<RankingTarget>(
    { kind: 'nutrient', id: 'water' },
    { kind: 'nutrient', id: 'energy' },
    { kind: 'score', id: 'nrf' },
    { kind: 'ratio', id: 'phosphorus', perId: 'protein' },
    ...PRESETS.map(({ id }) => ({ kind: 'formula' as const, id }))
  );
  const anyChoices = fc.record({
    basis: fc.constantFrom(...ALL_BASES),
    order: fc.constantFrom('asc', 'desc'),
    everydayOnly: fc.boolean(),
    groupVariants: fc.boolean(),
    tableIds: fc.subarray(['home', 'rda']),
    limits: fc.subarray([SODIUM_LIMIT]),
  });
  const property = fc.property(anyChoices, fc.array(anyTarget), (choices, targets) => {
    const view = { ...DEFAULT_VIEW, ...choices, target: FIBER };
    expect(
      [...targets, FIBER].reduce((current, target) => selectTarget(current, target), view)
    ).toEqual(view);
  });
  fc.assert(property, { seed: 1 });
});

describe('a preset', () => {
  const catalog = createTestCatalog(
    ['Beans', { protein: 9, fiber: 6, sodium: 1 }],
    ['Crackers', { protein: 9, fiber: 20, sodium: 557 }]
  );
  const presetView = selectTarget({ ...DEFAULT_VIEW, order: 'asc' }, HEART_HEALTH);
  const unlimitedView = changeView(presetView, getPresetLimitChanges(presetView, false));

  test('opens on its own basis, highest first, among everyday foods', () => {
    expect(presetView).toMatchObject({ basis: 'serving', order: 'desc', everydayOnly: true });
  });

  test("leaves the user's limits empty", () => {
    expect(presetView.limits).toEqual([]);
  });

  test('applies its own limits', async () => {
    expect(listNames(await loadRanking(catalog, presetView))).toEqual(['Beans']);
  });

  test('applies no limit once they are switched off', async () => {
    expect(listNames(await loadRanking(catalog, unlimitedView))).toHaveLength(2);
  });

  test('keeps its limits switched off when it is selected again', () => {
    expect(selectTarget(selectTarget(unlimitedView, FIBER), HEART_HEALTH).usesPresetLimits).toBe(
      false
    );
  });

  test("has its limits on although another preset's are switched off", () => {
    expect(selectTarget(unlimitedView, { kind: 'formula', id: 'lean-diet' }).usesPresetLimits).toBe(
      true
    );
  });

  test('has its limits on if their removal is undone under another target', async () => {
    const { activeFilters } = await loadRanking(catalog, presetView);
    const [{ restoration }] = activeFilters.filter(({ label }) => label.startsWith('Preset'));

    const restoredView = changeView(selectTarget(unlimitedView, FIBER), restoration);

    expect(restoredView).toEqual(selectTarget(presetView, FIBER));
  });

  test('passes on a basis that the user selects while it is ranked', () => {
    expect(selectTarget(changeView(presetView, { basis: 'dry' }), FIBER).basis).toBe('dry');
  });
});

describe('the Everyday switch', () => {
  test('turns the initial view into the unfiltered, ungrouped one', () => {
    expect(changeView(INITIAL_VIEW, getScopeChanges(INITIAL_VIEW, false))).toEqual(DEFAULT_VIEW);
  });

  test('turns the unfiltered view into the initial one', () => {
    expect(changeView(DEFAULT_VIEW, getScopeChanges(DEFAULT_VIEW, true))).toEqual(INITIAL_VIEW);
  });

  test.each([true, false])('set to %s keeps the tables that the user selected', (isEveryday) => {
    expect(getScopeChanges({ ...DEFAULT_VIEW, tableIds: ['rda'] }, isEveryday).tableIds).toEqual([
      'rda',
    ]);
  });

  test('is unchanged by clearing the filters', () => {
    const view = { ...INITIAL_VIEW, plantOnly: true, tableIds: ['rda'], limits: [SODIUM_LIMIT] };
    expect(changeView(view, getClearingChanges)).toEqual(INITIAL_VIEW);
  });
});

describe('undoing "Clear all"', () => {
  const previousView = selectTarget({ ...DEFAULT_VIEW, limits: [SODIUM_LIMIT] }, HEART_HEALTH);
  const clearedView = changeView(previousView, getClearingChanges);

  test("restores the user's filters and the preset's limits", () => {
    const changes = getRestoringChanges(clearedView, previousView);
    expect(changeView(clearedView, changes)).toEqual(previousView);
  });

  test('keeps a target that was selected in between', () => {
    const fiberView = selectTarget(clearedView, FIBER);
    const changes = getRestoringChanges(fiberView, previousView);
    expect(changeView(fiberView, changes)).toEqual(selectTarget(previousView, FIBER));
  });
});
