import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { applyChanges } from '@/lib/user/applyChanges';
import type { Resolution } from '@/lib/user/merge/mergeRule';
import { listPlannedChanges, planRestore } from '@/lib/user/merge/planRestore';
import { summarizeRestore } from '@/lib/user/merge/summarizeRestore';
import type { Describer } from '@/lib/user/records/recordKind';
import { getSetting, repairUserData, type UserData } from '@/lib/user/userData';

import { anyUserData } from './arbitraries';
import { createFormula, createSavedRanking, createTimestamp, createUserData } from './userRecords';

const NUTRIENT_NAMES: Record<string, string> = {
  protein: 'Protein',
  sodium: 'Sodium',
  iron: 'Iron',
};
const DESCRIBER: Describer = {
  getFoodName: () => 'Egg',
  findNutrientName: (id) => NUTRIENT_NAMES[id],
  describeRanking: (params) => `By ${params.by}`,
};

const IRON_TERMS = [
  { nutrientId: 'protein', weight: 1 },
  { nutrientId: 'iron', weight: 0.5 },
];
const LOCAL = createFormula(5, { name: 'Lean' });
const EDITED = { ...LOCAL, terms: IRON_TERMS };

function summarizeMerge(current: Partial<UserData>, incoming: Partial<UserData>) {
  const plan = planRestore(createUserData(current), createUserData(incoming), randomUUID);
  return summarizeRestore(plan, DESCRIBER);
}

/** Returns the data after a restore. `resolution`, if given, answers every conflict. */
function mergeData(
  current: Partial<UserData>,
  incoming: Partial<UserData>,
  resolution?: Resolution
) {
  const { conflicts } = summarizeMerge(current, incoming);
  const resolutions = new Map(
    conflicts.map((conflict) => [conflict.path, resolution ?? conflict.resolution])
  );
  const plan = planRestore(
    createUserData(current),
    createUserData(incoming),
    randomUUID,
    resolutions
  );
  return applyChanges(createUserData(current), listPlannedChanges(plan));
}

function getTermsByName({ formulas }: UserData) {
  return Object.fromEntries(formulas.map(({ name, terms }) => [name, terms]));
}

describe('a formula that differs from the file', () => {
  test.each([
    ['behind', 1],
    ['ahead', 9],
  ])("is kept beside the file's version when that clock was %s", (_description, minute) => {
    const incoming = { ...EDITED, updatedAt: createTimestamp(minute) };
    const merged = mergeData({ formulas: [LOCAL] }, { formulas: [incoming] });
    expect(getTermsByName(merged)).toEqual({ Lean: LOCAL.terms, 'Lean (2)': IRON_TERMS });
  });

  test('is overwritten by an older version on Replace', () => {
    const older = { ...EDITED, updatedAt: createTimestamp(1) };
    expect(mergeData({ formulas: [LOCAL] }, { formulas: [older] }, 'replace').formulas).toEqual([
      older,
    ]);
  });

  test('is the only version after Skip', () => {
    expect(mergeData({ formulas: [LOCAL] }, { formulas: [EDITED] }, 'skip').formulas).toEqual([
      LOCAL,
    ]);
  });

  test('is shown with each field that differs', () => {
    const renamed = { ...LOCAL, name: 'Mine' };
    const [conflict] = summarizeMerge({ formulas: [renamed] }, { formulas: [EDITED] }).conflicts;
    expect(conflict.differences).toEqual([
      { label: 'Name', current: 'Mine', incoming: 'Lean' },
      { label: 'Sodium', current: '−0.8', incoming: undefined },
      { label: 'Iron', current: undefined, incoming: '+0.5' },
    ]);
  });

  test('is matched by name if the ids differ, and keeps its id on Replace', () => {
    const incoming = createFormula(6, { name: 'lean', terms: IRON_TERMS });
    const { formulas } = mergeData({ formulas: [LOCAL] }, { formulas: [incoming] }, 'replace');
    expect(formulas).toMatchObject([{ id: LOCAL.id, name: 'lean', terms: IRON_TERMS }]);
  });

  test("leaves the file's new saved ranking on the file's version", () => {
    const savedRankings = [createSavedRanking(1, { params: { formula: LOCAL.id } })];
    const merged = mergeData({ formulas: [LOCAL] }, { formulas: [EDITED], savedRankings });
    const copy = merged.formulas.find(({ name }) => name === 'Lean (2)');
    expect(merged.savedRankings[0].params).toEqual({ formula: copy!.id });
  });

  test('does not duplicate a saved ranking that both sides have', () => {
    const savedRankings = [createSavedRanking(1, { params: { formula: LOCAL.id } })];
    const merged = mergeData(
      { formulas: [LOCAL], savedRankings },
      { formulas: [EDITED], savedRankings }
    );
    expect(merged.savedRankings).toEqual(savedRankings);
  });
});

test('the order of terms and the timestamps make no conflict', () => {
  const incoming = { ...LOCAL, terms: [...LOCAL.terms].reverse(), updatedAt: createTimestamp(9) };
  expect(summarizeMerge({ formulas: [LOCAL] }, { formulas: [incoming] }).conflicts).toEqual([]);
});

test("a saved ranking that differs is kept beside the file's version", () => {
  const incoming = createSavedRanking(1, { params: { by: 'fiber' } });
  const merged = mergeData(
    { savedRankings: [createSavedRanking(1)] },
    { savedRankings: [incoming] }
  );
  expect(merged.savedRankings.map(({ params }) => params.by).sort()).toEqual(['fiber', 'iron']);
});

test('saved rankings with one description are shown with the parameter that differs', () => {
  const incoming = createSavedRanking(1, { params: { by: 'iron', tie: 'skipped' } });
  const { conflicts } = summarizeMerge(
    { savedRankings: [createSavedRanking(1)] },
    { savedRankings: [incoming] }
  );
  expect(conflicts[0].differences).toEqual([
    { label: 'tie', current: undefined, incoming: 'skipped' },
  ]);
});

describe('settings', () => {
  const CHOSEN = { settings: [{ key: 'defaultBasis' as const, value: 'kcal' }] };
  const INCOMING = { settings: [{ key: 'defaultBasis' as const, value: 'dry' }] };
  const createViewData = (by: string) => ({
    settings: [{ key: 'rankingView' as const, value: { by } }],
  });

  test('one that the user never chose is restored', () => {
    expect(getSetting(mergeData({}, INCOMING), 'defaultBasis')).toBe('dry');
  });

  test('one that the user chose is listed as skipped', () => {
    expect(summarizeMerge(CHOSEN, INCOMING).conflicts).toMatchObject([
      { currentLabel: 'Default basis', resolution: 'skip' },
    ]);
  });

  test('one that the user chose is restored on request', () => {
    expect(getSetting(mergeData(CHOSEN, INCOMING, 'replace'), 'defaultBasis')).toBe('dry');
  });

  test('the last view is not listed', () => {
    const expectedSummary = { additions: [], conflicts: [], warnings: [] };
    expect(summarizeMerge({}, createViewData('iron'))).toEqual(expectedSummary);
    expect(summarizeMerge(createViewData('fiber'), createViewData('iron'))).toEqual(
      expectedSummary
    );
  });

  test("the device's last view is not replaced", () => {
    const merged = mergeData(createViewData('fiber'), createViewData('iron'), 'replace');
    expect(getSetting(merged, 'rankingView')).toEqual({ by: 'fiber' });
  });
});

test("recent views from a clock that was ahead follow the device's own", () => {
  const { recentViews } = mergeData(
    { recentViews: [{ foodId: 'usda-1', viewedAt: createTimestamp(1) }] },
    { recentViews: [{ foodId: 'usda-2', viewedAt: createTimestamp(9) }] }
  );
  expect(recentViews.map((view) => view.foodId)).toEqual(['usda-1', 'usda-2']);
});

test('the summary names only the records that will be added', () => {
  const { additions } = summarizeMerge(
    { formulas: [createFormula(1)] },
    {
      formulas: [createFormula(1), createFormula(2)],
      favourites: [{ foodId: 'usda-01123', addedAt: createTimestamp(0) }],
    }
  );
  expect(additions).toEqual([
    { noun: 'formula', labels: ['Formula 2'] },
    { noun: 'favourite', labels: ['Egg'] },
  ]);
});

test('the summary names a nutrient that the catalog lacks', () => {
  const formula = createFormula(1, { terms: [{ nutrientId: 'vitamin-q', weight: 1 }] });
  expect(summarizeMerge({}, { formulas: [formula] }).warnings).toEqual([
    expect.stringContaining('“Formula 1” uses “vitamin-q”, unknown'),
  ]);
});

describe('for any data on both sides', () => {
  function assertProperty(check: (current: UserData, incoming: UserData) => void): void {
    fc.assert(fc.property(anyUserData, anyUserData, check), { seed: 1 });
  }

  test("a restore with the default choices changes none of the device's records", () => {
    assertProperty((current, incoming) => {
      expect(mergeData(current, incoming)).toMatchObject({
        formulas: expect.arrayContaining(current.formulas),
        savedRankings: expect.arrayContaining(current.savedRankings),
        favourites: expect.arrayContaining(current.favourites),
        settings: expect.arrayContaining(current.settings),
      });
    });
  });

  test('a second restore changes nothing', () => {
    assertProperty((current, incoming) => {
      const plan = planRestore(mergeData(current, incoming), incoming, randomUUID);
      expect(listPlannedChanges(plan)).toEqual([]);
    });
  });

  test.each(['keep-both', 'replace', 'skip'] as const)(
    'names are unique after %s',
    (resolution) => {
      assertProperty((current, incoming) => {
        const merged = mergeData(current, incoming, resolution);
        expect(repairUserData(merged)).toEqual(merged);
      });
    }
  );
});
