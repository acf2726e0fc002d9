import { parsePortion } from './parsePortion';
import { isSamePortion, listPortions, MAX_PORTION_G } from './portion';
import type { FoodProfile, Serving } from '../food';
import { omitEmptyParams, type LinkParams, type ParsedLink } from '../linkParams';
import { parseLinkAmount } from '../parseAmount';
import { UNKNOWN_LOCALE } from '../parseNumber';
import { parseStageParam } from '../person/standards/lifeStages';
import { readLink, type LinkReader } from '../readLink';

export interface FoodView {
  portion: Serving;
  /** Expands every folded row of the table. */
  showsAllNutrients: boolean;
  /** A US life stage whose targets replace the active person's. */
  stageId?: string;
}

export function formatFoodParams(food: FoodProfile, view: FoodView): LinkParams {
  const { grams, label } = view.portion;
  return omitEmptyParams({
    ...(!isSamePortion(view.portion, food.serving) && {
      grams: String(grams),
      measure: label ?? '',
    }),
    nutrients: view.showsAllNutrients ? 'all' : '',
    stage: view.stageId,
  });
}

export function parseLinkGrams(text: string): number | undefined {
  const grams = parseLinkAmount(text, 'g').value;
  return grams && grams <= MAX_PORTION_G ? grams : undefined;
}

/** `grams` sets the weight. `measure` labels it if they agree, and sets it if `grams` is absent. */
function readPortion(food: FoodProfile, link: LinkReader): Serving {
  const grams = link.readValue('grams', parseLinkGrams);
  const parseMeasure = (label: string): Serving | undefined => {
    const candidates = [
      ...listPortions(food).filter((portion) => portion.label === label),
      parsePortion(food, label, UNKNOWN_LOCALE).portion,
    ];
    return candidates.find((portion) => grams === undefined || portion?.grams === grams);
  };
  const measure =
    link.readValue('measure', parseMeasure) ?? link.readValue('portion', parseMeasure);
  return measure ?? (grams === undefined ? food.serving : { label: null, grams });
}

export function parseFoodLink(food: FoodProfile, params: LinkParams): ParsedLink<FoodView> {
  // `foodId` is a path parameter.
  return readLink({ ...params, foodId: undefined }, (link) => ({
    portion: readPortion(food, link),
    showsAllNutrients: link.readOption('nutrients', ['all']) !== undefined,
    stageId: link.readValue('stage', parseStageParam),
  }));
}
