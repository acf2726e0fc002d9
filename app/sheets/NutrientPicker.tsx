import { useMemo, type ComponentProps, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { listNutrientSections } from '@/lib/nutrition/ranking/targetOptions';

import { OptionPicker } from './OptionPicker';

type Props = Omit<ComponentProps<typeof OptionPicker>, 'title' | 'sections' | 'renderOverview'>;

/** Closes when a nutrient is selected. */
export function NutrientPicker({ onSelect, ...props }: Props): ReactNode {
  const { nutrients } = useCatalog();
  const sections = useMemo(() => listNutrientSections(nutrients), [nutrients]);
  return (
    <OptionPicker
      title="Choose a nutrient"
      sections={sections}
      onSelect={(option) => {
        props.onClose();
        onSelect(option);
      }}
      {...props}
    />
  );
}
