import { useState, type ReactNode } from 'react';

import { SelectButton } from '@/lib/components/ui/SelectButton';
import type { Nutrient } from '@/lib/nutrition/nutrient';

import { NutrientPicker } from './NutrientPicker';

interface Props {
  nutrient: Nutrient;
  onChange: (nutrientId: string) => void;
}

export function NutrientSelect({ nutrient, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectButton
        text={nutrient.name}
        label={`Nutrient: ${nutrient.name}`}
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
