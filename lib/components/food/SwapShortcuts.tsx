import type { ReactNode } from 'react';

import type { SwapGoal } from '@/lib/nutrition/detail/swaps';

import { ChipRow } from '../ui/ChipRow';
import { ToggleChip } from '../ui/ToggleChip';

const SHORTCUTS: readonly (SwapGoal & { text: string })[] = [
  { text: 'Less sodium', nutrientId: 'sodium', direction: 'less' },
  { text: 'More protein', nutrientId: 'protein', direction: 'more' },
  { text: 'More fiber', nutrientId: 'fiber', direction: 'more' },
  { text: 'Less saturated fat', nutrientId: 'saturated-fat', direction: 'less' },
  { text: 'Less sugar', nutrientId: 'sugars', direction: 'less' },
  { text: 'Less energy', nutrientId: 'energy', direction: 'less' },
];

interface Props {
  goal: SwapGoal;
  onSelect: (goal: SwapGoal) => void;
}

export function SwapShortcuts({ goal, onSelect }: Props): ReactNode {
  return (
    <ChipRow>
      {SHORTCUTS.map(({ text, nutrientId, direction }) => (
        <ToggleChip
          key={text}
          role="radio"
          text={text}
          isSelected={nutrientId === goal.nutrientId && direction === goal.direction}
          onPress={() => onSelect({ nutrientId, direction })}
        />
      ))}
    </ChipRow>
  );
}
