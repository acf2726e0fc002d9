import { useState, type ReactNode } from 'react';

import { SelectButton } from '@/lib/components/ui/SelectButton';
import type { Nutrient } from '@/lib/nutrition/nutrient';

import { NutrientPicker } from './NutrientPicker';

interface Props {
  /** Precedes the nutrient's name for screen readers. */
  label?: string;
  nutrient: Nutrient;
  onChange: (nutrientId: string) => void;
}

export function NutrientSelect({ label = 'Nutrient', nutrient, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectButton
        text={nutrient.name}
        label={`${label}: ${nutrient.name}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NutrientPicker
          selectedId={nutrient.id}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
