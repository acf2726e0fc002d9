import { useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { Section } from '@/lib/components/ui/Section';
import { findNutrient, getNutrient } from '@/lib/nutrition/nutrientNames';
import type { RankingTarget } from '@/lib/nutrition/ranking/rankingView';

import { NutrientSelect } from '../sheets/NutrientSelect';

const DEFAULT_RATIO = { id: 'fat', perId: 'protein' };

interface Props {
  /** The first numerator, if it is a nutrient's id. */
  initialId?: string;
  onSubmit: (target: RankingTarget) => void;
  onClose: () => void;
}

export function RatioSheet({ initialId = '', onSubmit, onClose }: Props): ReactNode {
  const { nutrients } = useCatalog();
  const isInitialIdUsable = initialId !== DEFAULT_RATIO.perId && findNutrient(nutrients, initialId);
  const [id, setId] = useState(isInitialIdUsable ? initialId : DEFAULT_RATIO.id);
  const [perId, setPerId] = useState(DEFAULT_RATIO.perId);
  const footer = (
    <ActionButton
      label="Rank by this ratio"
      disabled={id === perId}
      onPress={() => onSubmit({ kind: 'ratio', id, perId })}
    />
  );
  return (
    <BottomSheet title="Ratio" onClose={onClose} footer={footer}>
      <Section title="How much">
        <NutrientSelect nutrient={getNutrient(nutrients, id)} onChange={setId} />
      </Section>
      <Section title="Per">
        <NutrientSelect label="Per" nutrient={getNutrient(nutrients, perId)} onChange={setPerId} />
      </Section>
      <ErrorText message={id === perId ? 'Choose two different nutrients.' : null} />
    </BottomSheet>
  );
}
