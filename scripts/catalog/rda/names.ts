import type { SourceRecord } from '../source';
import type { OfficialNames } from './nameSheet';
import { splitSegments } from '../splitSegments';
import { toSentenceCase } from './spelling';

type FoodNames = Pick<SourceRecord, 'name' | 'localName' | 'aliasList'>;

export function getFoodNames(
  koreanName: string,
  officialNames: OfficialNames | undefined
): FoodNames {
  if (!officialNames) return { name: koreanName, localName: null, aliasList: [] };

  const name = normalizeEnglishName(officialNames.englishName);
  const aliasList = [getRomanisedName(name), officialNames.scientificName].filter(
    (alias) => alias !== null
  );
  return { name, localName: koreanName, aliasList };
}

/** "Oat(Gwiri),Polished, Raw" gives "Oat (gwiri), polished, raw". */
function normalizeEnglishName(englishName: string): string {
  return toSentenceCase(englishName.replace(/ ?, ?/g, ', ').replace(/ ?\(/g, ' ('));
}

/** RDA puts the romanised name in the first segment's parentheses. A list there is ingredients. */
function getRomanisedName(name: string): string | null {
  const parenthetical = /\((.*)\)/.exec(splitSegments(name)[0])?.[1] ?? null;
  return parenthetical?.includes(',') ? null : parenthetical;
}
