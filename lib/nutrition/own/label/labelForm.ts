import { z } from 'zod';

import { KILOJOULES_KEY, LABEL_FORMATS, listLineBlocks } from './labelFormats';
import { formatServingSize } from './parseServingSize';
import { readLabelWeights } from './readLabelWeights';
import { scaleToPortion } from '../../basis';
import { FOOD_GROUPS, type FoodProfile } from '../../food';
import { INGREDIENTS } from '../../foodLabels';
import type { Nutrient } from '../../nutrient';
import { findNutrient } from '../../nutrientNames';
import { formatEditableNumber, type NumberLocale } from '../../parseNumber';
import { convertEnergy } from '../../units';
import {
  typedLabelSchema,
  type LabelFormatId,
  type OwnFoodContent,
  type TypedLabel,
} from '../ownFood';

export const labelFormSchema = typedLabelSchema.extend({
  name: z.string(),
  group: z.enum(FOOD_GROUPS),
  contains: z.array(z.enum(INGREDIENTS)),
  freeOf: z.array(z.enum(INGREDIENTS)),
  isWaterEstimated: z.boolean(),
  similarFoodId: z.string().nullable(),
  lines: z.record(z.string(), z.string().optional()),
  /** The lines that are shown after the format's own. */
  extraKeys: z.array(z.string()),
  /** The texts that the app wrote into `lines`. */
  prefilledLines: z.record(z.string(), z.string()),
});

export type LabelForm = z.infer<typeof labelFormSchema>;

export interface LabelContext {
  nutrients: readonly Nutrient[];
  locale: NumberLocale;
  /** The food that is edited or copied. */
  original?: FoodProfile;
  /** Its record, if it is one of the user's. */
  saved?: OwnFoodContent;
}

export function createEmptyForm(name: string, format: LabelFormatId): LabelForm {
  return {
    name,
    format,
    basis: LABEL_FORMATS[format].defaultBasis,
    servingSize: '',
    density: '',
    lines: {},
    extraKeys: [],
    prefilledLines: {},
    group: 'other',
    contains: [],
    freeOf: [],
    isWaterEstimated: false,
    similarFoodId: null,
  };
}

export function getFilledLines({ lines }: Pick<LabelForm, 'lines'>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(lines).flatMap(([key, text]) => (text?.trim() ? [[key, text]] : []))
  );
}

/** Writes the original's values, on the form's format and basis, into each line that the user has not changed. */
function prefillLines(form: LabelForm, { nutrients, locale, original }: LabelContext): LabelForm {
  const { basisGrams } = readLabelWeights(form, locale);
  if (!original || basisGrams === undefined) return form;
  const lines = { ...form.lines };
  const prefilledLines = { ...form.prefilledLines };
  const isChanged = (key: string): boolean => (lines[key] ?? '') !== (prefilledLines[key] ?? '');
  for (const { key, nutrient } of listLineBlocks(form.format, form.extraKeys, nutrients).flat()) {
    const value = original.values.get(nutrient.id) ?? original.values.get(key);
    if (!value || value.origin === 'estimated' || value.isLowerBound) continue;
    if (isChanged(key) || isChanged(EQUIVALENT_KEYS[key] ?? key)) continue;
    const amount = convertEnergy(
      scaleToPortion(value.amount, basisGrams),
      key === KILOJOULES_KEY ? 'kJ' : 'kcal'
    );
    prefilledLines[key] = value.origin === 'trace' ? 'trace' : formatEditableNumber(amount, locale);
    lines[key] = prefilledLines[key];
  }
  return { ...form, lines, prefilledLines };
}

/** Lines that give one value in two ways. */
const EQUIVALENT_KEYS: Partial<Record<string, string>> = {
  salt: 'sodium',
  sodium: 'salt',
  energy: KILOJOULES_KEY,
  [KILOJOULES_KEY]: 'energy',
};

/** A copy has the original's values on the label's lines, and borrows its other values. */
export function createCopyForm(
  original: FoodProfile,
  format: LabelFormatId,
  context: LabelContext
): LabelForm {
  const form: LabelForm = {
    ...createEmptyForm(original.title, format),
    basis: '100g',
    servingSize: formatServingSize(original.serving, context.locale),
    group: original.group,
    contains: [...original.contains],
    similarFoodId: original.id,
  };
  return prefillLines(form, { ...context, original });
}

/** Returns a line on the label's basis for each of the food's amounts that `label` has none for. */
function createImportedLines(
  { amounts }: OwnFoodContent,
  label: TypedLabel,
  { nutrients, locale }: LabelContext
): Record<string, string> {
  const { basisGrams = 100 } = readLabelWeights(label, locale);
  const labelLines = listLineBlocks(label.format, Object.keys(label.lines), nutrients).flat();
  const importedLines: Record<string, string> = {};
  for (const [id, amount] of Object.entries(amounts)) {
    const keys = labelLines.filter(({ nutrient }) => nutrient.id === id).map(({ key }) => key);
    if (!findNutrient(nutrients, id) || keys.some((key) => key in label.lines)) continue;
    importedLines[keys.find((key) => key !== KILOJOULES_KEY) ?? id] =
      amount === 'trace'
        ? amount
        : formatEditableNumber(scaleToPortion(amount, basisGrams), locale);
  }
  return importedLines;
}

/** Shows a food as it was typed, with any imported amounts. Without a label it is per 100 g. */
export function createSavedForm(food: OwnFoodContent, context: LabelContext): LabelForm {
  const { name, group, amounts, serving, gramsPerMl } = food;
  const isNet = 'net-carbs' in amounts && !('carbohydrate' in amounts);
  const label: TypedLabel = food.label ?? {
    format: isNet ? 'eu' : 'us',
    basis: '100g',
    servingSize: '',
    density: gramsPerMl ? formatEditableNumber(gramsPerMl, context.locale) : '',
    lines: {},
  };
  const lines = { ...label.lines, ...createImportedLines(food, label, context) };
  return {
    ...label,
    name,
    group,
    contains: food.contains ?? [],
    freeOf: food.freeOf ?? [],
    isWaterEstimated: food.isWaterEstimated ?? false,
    similarFoodId: food.similarFood?.id ?? null,
    servingSize: label.servingSize || (serving ? formatServingSize(serving, context.locale) : ''),
    lines,
    prefilledLines: food.label ? {} : lines,
    extraKeys: Object.keys(lines),
  };
}

/** Typed lines stay as they are, and stay visible. Prefilled ones are converted. */
export function changeLabelLayout(
  form: LabelForm,
  changes: Partial<Pick<LabelForm, 'format' | 'basis'>>,
  context: LabelContext
): LabelForm {
  const { defaultBasis, blocks } = LABEL_FORMATS[changes.format ?? form.format];
  const lines = getFilledLines(form);
  if (Object.keys(lines).length === 0) return { ...form, basis: defaultBasis, ...changes };

  const prefilledLines = { ...form.prefilledLines };
  const printedKeys = blocks.flat().map(([key]) => key);
  for (const key of printedKeys.flatMap((printedKey) => EQUIVALENT_KEYS[printedKey] ?? [])) {
    if (printedKeys.includes(key) || lines[key] !== prefilledLines[key]) continue;
    delete lines[key];
    delete prefilledLines[key];
  }
  const nextForm = { ...form, ...changes, lines, prefilledLines, extraKeys: Object.keys(lines) };
  return Object.keys(form.prefilledLines).length > 0 ? prefillLines(nextForm, context) : nextForm;
}

/** Ignores empty lines, which mean the same as absent ones. */
export function areFormsEqual(first: LabelForm, second: LabelForm): boolean {
  const serializeForm = (form: LabelForm): string =>
    JSON.stringify(
      Object.entries({
        ...form,
        extraKeys: [],
        prefilledLines: {},
        lines: Object.entries(getFilledLines(form)).sort(),
      }).sort()
    );
  return serializeForm(first) === serializeForm(second);
}
