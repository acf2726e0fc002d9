import { formatCount } from '@/lib/nutrition/numbers';

import type { Setting, UserData } from './userData';
import type { UserChange } from './userStore';

const MAX_LISTED_NAME_COUNT = 5;

const SETTING_NAMES: Record<Setting['key'], string> = {
  defaultBasis: 'Default basis',
  energyUnit: 'Energy unit',
  csvFormat: 'CSV format',
  homeCountry: 'Home tables',
  rankingView: 'Last ranking',
  compareView: 'Last comparison',
};

export interface RestoreSummaryLine {
  /** Such as "2 new formulas". */
  title: string;
  /** The first few names. */
  detail: string;
}

function listNames(names: readonly string[]): string {
  const listed = names.slice(0, MAX_LISTED_NAME_COUNT).join(' · ');
  return names.length > MAX_LISTED_NAME_COUNT ? `${listed} · …` : listed;
}

/** Describes the result of `planRestore`, with one line for each kind of change. */
export function summarizeRestore(
  current: UserData,
  changes: readonly UserChange[],
  getFoodName: (foodId: string) => string
): RestoreSummaryLine[] {
  const formulaNames = new Map(current.formulas.map(({ id, name }) => [id, name]));
  const namesByNoun = new Map<string, string[]>();

  function addName(noun: string, name: string): void {
    const names = namesByNoun.get(noun) ?? [];
    names.push(name);
    namesByNoun.set(noun, names);
  }

  for (const change of changes) {
    if (change.type === 'putFormula') {
      const { id, name } = change.formula;
      const currentName = formulaNames.get(id);
      if (currentName === undefined) addName('new formula', name);
      else addName('updated formula', `${name} replaces your older “${currentName}”`);
    } else if (change.type === 'putSavedRanking') {
      addName('saved ranking', change.savedRanking.name);
    } else if (change.type === 'putFavourite') {
      addName('favourite', getFoodName(change.favourite.foodId));
    } else if (change.type === 'putRecentView') {
      addName('recently viewed food', getFoodName(change.recentView.foodId));
    } else if (change.type === 'putSetting') {
      addName('setting', SETTING_NAMES[change.setting.key]);
    }
  }
  return Array.from(namesByNoun, ([noun, names]) => ({
    title: formatCount(names.length, noun),
    detail: listNames(names),
  }));
}
