import { BASES, isBasisAllowed, type Basis } from '../basis';
import { FOOD_GROUPS } from '../food';
import {
  formatFlag,
  omitEmptyParams,
  parseFlag,
  parseId,
  parseOption,
  parseOptionList,
  type LinkParams,
} from '../linkParams';
import { LIMIT_BOUNDS, MAX_LIMIT_AMOUNT, type Limit } from './limit';
import { MAX_WORDS_LENGTH } from './nameFilter';
import { changeView, DEFAULT_VIEW, type RankingTarget, type RankingView } from './rankingView';
import { findPreset } from '../scores/presets';
import { findPublishedScore } from '../scores/publishedScores';

// Category names contain commas.
const CATEGORY_SEPARATOR = '|';

/** What a link may refer to in this installation. */
export interface ViewContext {
  nutrientIds: readonly string[];
  tableIds: readonly string[];
  categories: readonly string[];
  formulaIds: readonly string[];
  defaultBasis: Basis;
}

function getTargetParamName({ kind, id }: RankingTarget): string {
  if (kind !== 'formula') return 'by';
  return findPreset(id) ? 'preset' : 'formula';
}

/** Serialises a view. Links, saved rankings and the remembered view all use this form. */
export function formatViewParams(view: RankingView): Record<string, string> {
  return omitEmptyParams({
    [getTargetParamName(view.target)]: view.target.id,
    basis: view.basis,
    groups: view.groups.join(','),
    order: view.order === 'asc' ? 'asc' : '',
    everyday: formatFlag(view.everydayOnly),
    variants: view.groupVariants ? 'grouped' : '',
    plant: formatFlag(view.plantOnly),
    unfortified: formatFlag(view.hideFortified),
    favourites: formatFlag(view.favouritesOnly),
    tables: view.tableIds.join(','),
    categories: view.categories.join(CATEGORY_SEPARATOR),
    with: view.requiredWords.trim(),
    without: view.excludedWords.trim(),
    limits: view.limits
      .map((limit) => [limit.nutrientId, limit.bound, limit.amount, limit.basis].join(':'))
      .join(','),
    partial: view.mergePartial ? 'merged' : '',
    tie: view.skipLeadingTie ? 'skipped' : '',
  });
}

function parseTarget(params: LinkParams, context: ViewContext): RankingTarget | undefined {
  const formulaId =
    parseOption(params.formula, context.formulaIds) ?? findPreset(parseId(params.preset))?.id;
  if (formulaId) return { kind: 'formula', id: formulaId };

  const id = parseId(params.by);
  if (findPublishedScore(id)) return { kind: 'score', id };
  return context.nutrientIds.includes(id) ? { kind: 'nutrient', id } : undefined;
}

function parseLimit(text: string, context: ViewContext): Limit[] {
  const [idText, boundText, amountText, basisText = 'eaten'] = text.split(':');
  const nutrientId = parseOption(idText, context.nutrientIds);
  const bound = parseOption(boundText, LIMIT_BOUNDS);
  const basis = parseOption(basisText, BASES);
  const amount = amountText?.trim() ? Number(amountText) : NaN;
  if (!nutrientId || !bound || !basis || !isBasisAllowed(nutrientId, basis)) return [];
  return amount >= 0 && amount <= MAX_LIMIT_AMOUNT ? [{ nutrientId, bound, amount, basis }] : [];
}

/** Builds a whole view. A missing or invalid parameter takes its default. */
export function parseViewParams(params: LinkParams, context: ViewContext): RankingView {
  return changeView(DEFAULT_VIEW, {
    target: parseTarget(params, context) ?? DEFAULT_VIEW.target,
    basis: parseOption(params.basis, BASES) ?? context.defaultBasis,
    groups: parseOptionList(params.groups, FOOD_GROUPS),
    order: parseOption(params.order, ['asc']) ?? 'desc',
    everydayOnly: parseFlag(params.everyday),
    groupVariants: parseId(params.variants) === 'grouped',
    plantOnly: parseFlag(params.plant),
    hideFortified: parseFlag(params.unfortified),
    favouritesOnly: parseFlag(params.favourites),
    tableIds: context.tableIds.length > 1 ? parseOptionList(params.tables, context.tableIds) : [],
    categories: parseOptionList(params.categories, context.categories, CATEGORY_SEPARATOR),
    requiredWords: params.with?.slice(0, MAX_WORDS_LENGTH) ?? '',
    excludedWords: params.without?.slice(0, MAX_WORDS_LENGTH) ?? '',
    limits: [...new Set(params.limits?.split(','))].flatMap((text) => parseLimit(text, context)),
    mergePartial: parseId(params.partial) === 'merged',
    skipLeadingTie: parseId(params.tie) === 'skipped',
  });
}

/** Tests that stored `params` name no formula, nutrient, table or category that is now absent. */
export function isViewAvailable(params: LinkParams, context: ViewContext): boolean {
  const limitTexts = params.limits?.split(',') ?? [];
  const tableIds = params.tables?.split(',') ?? [];
  const categories = params.categories?.split(CATEGORY_SEPARATOR) ?? [];
  return (
    parseTarget(params, context) !== undefined &&
    limitTexts.every((text) => parseLimit(text, context).length > 0) &&
    tableIds.every((tableId) => context.tableIds.includes(tableId)) &&
    categories.every((category) => context.categories.includes(category))
  );
}

/** Returns `params` with another target and the same filters. */
export function replaceTargetParams(
  params: LinkParams,
  target: RankingTarget
): Record<string, string> {
  return omitEmptyParams({
    ...params,
    by: '',
    preset: '',
    formula: '',
    [getTargetParamName(target)]: target.id,
  });
}
