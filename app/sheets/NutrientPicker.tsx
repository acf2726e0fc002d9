import { useMemo, type ComponentProps, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { groupByCategory, type CategorySection } from '@/lib/nutrition/groupByCategory';
import { formatCount } from '@/lib/nutrition/numbers';
import type { Nutrient } from '@/lib/nutrition/nutrient';

import { OptionPicker, type TargetOption } from './OptionPicker';

export function listNutrientSections(
  nutrients: readonly Nutrient[]
): CategorySection<TargetOption>[] {
  const options = nutrients.map((nutrient) => ({
    ...nutrient,
    kind: 'nutrient' as const,
    countText: formatCount(nutrient.foodCount, 'food'),
  }));
  return groupByCategory(options, (option) => option);
}

type Props = Omit<ComponentProps<typeof OptionPicker>, 'title' | 'sections'>;

export function NutrientPicker(props: Props): ReactNode {
  const { nutrients } = useCatalog();
  const sections = useMemo(() => listNutrientSections(nutrients), [nutrients]);
  return <OptionPicker title="Choose a nutrient" sections={sections} {...props} />;
}
