import { formatCount } from '../numbers';
import type { NutrientValue, ValueOrigin } from '../nutrient';

export interface OriginDescription {
  title: string;
  text: string;
}

const ORIGIN_DESCRIPTIONS: Record<ValueOrigin, OriginDescription> = {
  analysed: {
    title: 'Analysed',
    text: 'Measured in a laboratory, or worked out from such results.',
  },
  calculated: {
    title: 'Calculated',
    text: 'The source worked it out from a recipe or borrowed it from a similar food.',
  },
  'energy-factors': {
    title: 'Calculated energy',
    text: 'The source worked it out from this food’s protein, fat, carbohydrate and alcohol.',
  },
  'by-difference': {
    title: 'Calculated by difference',
    text: 'It is what remains of 100 g after the water, protein, fat, ash and alcohol.',
  },
  'from-nutrients': {
    title: 'Calculated',
    text: 'The source worked it out from this food’s other nutrients.',
  },
  survey: {
    title: 'Survey value',
    text: 'USDA worked it out from a recipe or from its other tables, and estimated any gaps.',
  },
  manufacturer: {
    title: 'From a label or maker',
    text: 'Taken from the product’s label or its maker’s own figures.',
  },
  'assumed-zero': {
    title: 'Assumed zero',
    text: 'Not analysed: the source expects none in this kind of food.',
  },
  aggregated: { title: 'Combined', text: 'The source combined several kinds of data.' },
  trace: { title: 'Trace', text: 'Detected, but too little to measure. It ranks as 0.' },
  derived: { title: 'Worked out by Pith', text: 'It comes from this food’s other values.' },
  entered: {
    title: 'Entered by you',
    text: 'From the label that you typed or the file that you imported.',
  },
  estimated: { title: 'Estimated', text: 'It was not measured in this food.' },
  recipe: { title: 'Added up from the ingredients', text: 'Losses in cooking are not modelled.' },
  unrecorded: {
    title: 'Published value',
    text: 'This edition does not record how it was obtained.',
  },
};

export function describeOrigin(value: NutrientValue | undefined): OriginDescription {
  if (!value) {
    return {
      title: 'Not measured',
      text: 'There is no usable value for this food. That does not mean it has none.',
    };
  }
  const { title, text } = ORIGIN_DESCRIPTIONS[value.origin];
  if (value.isLowerBound) {
    const sentences = [value.note, 'The true amount may be higher.'];
    return { title: 'At least this much', text: sentences.filter(Boolean).join(' ') };
  }
  if (value.note) return { title, text: `${text} ${value.note}` };
  if (value.sampleCount === null) return { title, text };
  return { title: `${title}, from ${formatCount(value.sampleCount, 'sample')}`, text };
}
