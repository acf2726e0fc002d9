import type { AddedSugarsRule } from '@/lib/nutrition/derivedNutrients';
import type { FoodProfile } from '@/lib/nutrition/food';
import type { FormTag } from '@/lib/nutrition/foodLabels';

import { buildIndex, type DetailText } from './buildIndex';
import { DETAIL_KINDS, EMPTY_LEXICON, type IndexParts } from './searchIndex';

type IndexedField =
  | 'index'
  | 'genericId'
  | 'title'
  | 'name'
  | 'subtitle'
  | 'localName'
  | 'aliasList'
  | 'formOrder'
  | 'formTags';

export interface IndexedFood extends Pick<FoodProfile, IndexedField> {
  /** The generic food's other names. */
  otherNames: readonly string[];
  addedSugarsRule?: AddedSugarsRule;
}

const UNSEARCHABLE_TAGS: readonly FormTag[] = ['branded', 'unusual', 'vague'];
/** Punctuation, or the space before a clause. A survey's "NS as to fat" says nothing. */
const DETAIL_SEPARATOR =
  /[,;()]|\bNS as to [^,]*| (?=(?:made|prepared|cooked|without|no|not|excluding|other than) )/i;
const INCIDENTAL_START =
  /^((made|prepared|cooked) (with|in|from)|without|no|not|excluding|other than|from dried)\b/i;
/** Where or from whom a sample came, or a note on the entry. */
const REMARK = new RegExp(
  `^(${[
    'Alaska Native|Apache|Hopi|Klamath|Navajo|Northern Plains Indians|Shoshone Bannock|Southwest',
    'Australian|California|Florida|New Zealand|domestic|imported',
    '(formerly|may have been|includes USDA commodity).*',
  ].join('|')})$`,
  'i'
);
const ADDITION_START = /\b(with|in) /i;

function splitDetails(name: string): DetailText[] {
  return name.split(DETAIL_SEPARATOR).flatMap((text): DetailText[] => {
    if (REMARK.test(text.trim())) return [{ kind: DETAIL_KINDS.remark, text }];
    if (INCIDENTAL_START.test(text.trim())) return [{ kind: DETAIL_KINDS.incidental, text }];
    const offset = text.search(ADDITION_START);
    if (offset < 0) return [{ kind: DETAIL_KINDS.attribute, text }];
    return [
      { kind: DETAIL_KINDS.attribute, text: text.slice(0, offset) },
      { kind: DETAIL_KINDS.addition, text: text.slice(offset) },
    ];
  });
}

function listDetails(food: IndexedFood): DetailText[] {
  const tags: string[] = food.formTags.filter((tag) => !UNSEARCHABLE_TAGS.includes(tag));
  if (food.addedSugarsRule === 'none') tags.push('unsweetened');
  return [
    ...[food.name, food.subtitle, food.localName ?? '', ...tags].flatMap(splitDetails),
    ...food.aliasList.map((text) => ({ kind: DETAIL_KINDS.alias, text })),
  ];
}

/** Builds an index with one document for each generic food. It needs no Node API. */
export function buildFoodIndex(foods: readonly IndexedFood[], lexicon = EMPTY_LEXICON): IndexParts {
  const formsByGenericId = new Map<string, IndexedFood[]>();
  for (const food of [...foods].sort((a, b) => a.formOrder - b.formOrder)) {
    const forms = formsByGenericId.get(food.genericId) ?? [];
    forms.push(food);
    formsByGenericId.set(food.genericId, forms);
  }
  const documents = [...formsByGenericId.values()].map((forms) => ({
    names: [forms[0].title, ...forms[0].otherNames],
    forms: forms.map((food) => ({ index: food.index, details: listDetails(food) })),
  }));
  return buildIndex(documents, lexicon);
}
