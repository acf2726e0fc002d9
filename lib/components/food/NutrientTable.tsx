import { Fragment, memo, useDeferredValue, useMemo, type ReactNode } from 'react';

import {
  exceedsDryMatter,
  OVER_100_PERCENT_NOTE,
  type NutrientTableRow,
} from '@/lib/nutrition/detail/nutrientTable';
import type { FoodProfile } from '@/lib/nutrition/food';
import { groupByCategory } from '@/lib/nutrition/groupByCategory';
import { formatNumber, SOURCE_DIGITS } from '@/lib/nutrition/numbers';

import { AminoAcidChart } from './AminoAcidChart';
import { NutrientLine } from './NutrientLine';
import { Caption } from '../ui/Caption';
import { TableSection } from '../ui/TableSection';

interface Props {
  food: FoodProfile;
  rows: readonly NutrientTableRow[];
  portionGrams: number;
  onSelect: (row: NutrientTableRow) => void;
}

const Sections = memo(function Sections({ food, rows, portionGrams, onSelect }: Props): ReactNode {
  const columns = [
    { title: 'Per 100 g', width: 72 },
    { title: 'Dry matter', width: 88 },
    { title: `In ${formatNumber(portionGrams, SOURCE_DIGITS)} g`, width: 70 },
  ];
  return groupByCategory(rows, (row) => row.nutrient).map(({ title, items }) => (
    <Fragment key={title}>
      {items[0].nutrient.category === 'amino-acid' && <AminoAcidChart food={food} />}
      <TableSection title={title} columns={columns}>
        {items.map((row) => (
          <NutrientLine key={row.nutrient.id} row={row} columns={columns} onSelect={onSelect} />
        ))}
      </TableSection>
    </Fragment>
  ));
});

export function NutrientTable({ food, rows, portionGrams, onSelect }: Props): ReactNode {
  // The long table renders in the background, so that it delays neither the first paint nor typing.
  const content = useMemo(() => ({ food, rows, portionGrams }), [food, rows, portionGrams]);
  const deferredContent = useDeferredValue(content, { ...content, rows: [] });
  return (
    <>
      <Caption>
        Tap a row to see where its value comes from, or to rank by it. DV is the share of an adult’s
        Daily Value in the portion.
      </Caption>
      {rows.some(exceedsDryMatter) && <Caption tone="caution">{OVER_100_PERCENT_NOTE}</Caption>}
      <Sections {...deferredContent} onSelect={onSelect} />
    </>
  );
}
