import type { Food } from '@/lib/nutrition/food';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { formatCount } from '@/lib/nutrition/numbers';
import { uncapitalizeName } from '@/lib/nutrition/nutrientNames';
import { formatQuantity } from '@/lib/nutrition/quantity';
import type { PlotAxis, ScatterPlot } from '@/lib/nutrition/scatter/scatterPlot';

/** Returns text such as "mg per 100 g · log scale". A ratio's unit already states its basis. */
export function describeAxisUnit({ subject, scale }: PlotAxis): string {
  const unitText = subject.inverseTarget ? subject.unit : `${subject.unit} ${subject.basisText}`;
  return joinDetails([unitText, scale.logConstant !== null && 'log scale']);
}

/** Returns text such as "less sodium" or "a higher score". */
function describeAdvantage({ subject, order }: PlotAxis): string {
  const isDescending = order === 'desc';
  return subject.valueName === 'Amount'
    ? `${isDescending ? 'more' : 'less'} ${uncapitalizeName(subject.name)}`
    : `a ${isDescending ? 'higher' : 'lower'} ${subject.valueName.toLowerCase()}`;
}

export function describeFront({ x, y }: ScatterPlot): string {
  return `No other food here has both ${describeAdvantage(y)} and ${describeAdvantage(x)}.`;
}

export function describePlot({ x, y, foodIndexes }: ScatterPlot): string {
  const axesText = `${y.subject.name} against ${uncapitalizeName(x.subject.name)}`;
  return `${axesText}: a chart of ${formatCount(foodIndexes.length, 'food')}. The marked foods are listed below.`;
}

/** Returns the short name under a food's value: the nutrient's, or "Score" or "Ratio". */
export function getValueName({ subject }: PlotAxis): string {
  return subject.valueName === 'Amount' ? subject.name : subject.valueName;
}

export function describePoint({ x, y, getWarnings }: ScatterPlot, food: Food): string {
  const valueTexts = [y, x].map(
    (axis) => `${getValueName(axis)} ${formatQuantity(axis.metric.getQuantity(food.index))}`
  );
  return [food.name, ...valueTexts, ...getWarnings(food.index)].join(', ');
}
