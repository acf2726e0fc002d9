import {
  memo,
  startTransition,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import {
  exceedsDryMatter,
  OVER_100_PERCENT_NOTE,
  type NutrientTableRow,
} from '@/lib/nutrition/detail/nutrientTable';
import type { FoodProfile } from '@/lib/nutrition/food';
import { groupByCategory, type CategorySection } from '@/lib/nutrition/groupByCategory';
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

const CategoryTable = memo(function CategoryTable({
  title,
  items,
  food,
  portionGrams,
  onSelect,
}: Omit<Props, 'rows'> & CategorySection<NutrientTableRow>): ReactNode {
  const columns = [
    { title: 'Per 100 g', width: 72 },
    { title: 'Dry matter', width: 88 },
    { title: `In ${formatNumber(portionGrams, SOURCE_DIGITS)} g`, width: 70 },
  ];
  return (
    <>
      {items[0].nutrient.category === 'amino-acid' && <AminoAcidChart food={food} />}
      <TableSection title={title} columns={columns}>
        {items.map((row) => (
          <NutrientLine key={row.nutrient.id} row={row} columns={columns} onSelect={onSelect} />
        ))}
      </TableSection>
    </>
  );
});

/** Renders in the background, one category at a time, so that it delays no paint, scroll or key. */
export function NutrientTable({ food, rows, portionGrams, onSelect }: Props): ReactNode {
  const sections = useDeferredValue(
    useMemo(
      () =>
        groupByCategory(rows, (row) => row.nutrient).map((section) => ({
          ...section,
          portionGrams,
        })),
      [rows, portionGrams]
    )
  );
  const [mountedCount, setMountedCount] = useState(0);
  useEffect(() => {
    if (mountedCount < sections.length) startTransition(() => setMountedCount(mountedCount + 1));
  }, [mountedCount, sections.length]);

  return (
    <>
      <Caption>
        Tap a row to see where its value comes from, or to rank by it. DV is the share of an adult’s
        Daily Value in the portion.
      </Caption>
      {rows.some(exceedsDryMatter) && <Caption tone="caution">{OVER_100_PERCENT_NOTE}</Caption>}
      {sections.slice(0, mountedCount).map((section) => (
        <CategoryTable key={section.title} food={food} onSelect={onSelect} {...section} />
      ))}
    </>
  );
}
