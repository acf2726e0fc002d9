import type { ReactNode } from 'react';

import type { SwapGoal } from '@/lib/nutrition/detail/swaps';

import { ChipRow } from '../ui/ChipRow';
import { Section } from '../ui/Section';
import { ToggleChip } from '../ui/ToggleChip';

const SHORTCUTS: readonly (SwapGoal & { text: string })[] = [
  { text: 'Less sodium', nutrientId: 'sodium', direction: 'less' },
  { text: 'More protein', nutrientId: 'protein', direction: 'more' },
  { text: 'More fiber', nutrientId: 'fiber', direction: 'more' },
  { text: 'Less saturated fat', nutrientId: 'saturated-fat', direction: 'less' },
  { text: 'Less sugar', nutrientId: 'sugars', direction: 'less' },
  { text: 'Less energy', nutrientId: 'energy', direction: 'less' },
];

export function SwapShortcuts({ onSelect }: { onSelect: (goal: SwapGoal) => void }): ReactNode {
  return (
    <Section title="Better swaps">
      <ChipRow>
        {SHORTCUTS.map(({ text, ...goal }) => (
          <ToggleChip
            key={text}
            role="button"
            text={text}
            icon={goal.direction === 'more' ? 'arrow-up' : 'arrow-down'}
            isSelected={false}
            onPress={() => onSelect(goal)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
