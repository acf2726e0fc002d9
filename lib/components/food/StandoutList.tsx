import type { ReactNode } from 'react';

import type { Standout } from '@/lib/nutrition/detail/standouts';
import { formatInteger } from '@/lib/nutrition/numbers';

import { ChipRow } from '../ui/ChipRow';
import { Section } from '../ui/Section';
import { ToggleChip } from '../ui/ToggleChip';

interface Props {
  standouts: readonly Standout[];
  isEveryday: boolean;
  onOpenRanking: (nutrientId: string) => void;
}

export function StandoutList({ standouts, isEveryday, onOpenRanking }: Props): ReactNode {
  if (standouts.length === 0) return null;
  const footnote = `${isEveryday ? 'Its rank' : 'Where it would rank'} per 100 g among everyday foods.`;
  return (
    <Section title="Stands out for" footnote={footnote}>
      <ChipRow>
        {standouts.map(({ nutrient, rank, rankedCount }) => (
          <ToggleChip
            key={nutrient.id}
            role="button"
            icon="ribbon-outline"
            text={`${nutrient.name} · No. ${formatInteger(rank)}`}
            label={`${nutrient.name}, No. ${formatInteger(rank)} of ${formatInteger(rankedCount)}`}
            isSelected={false}
            onPress={() => onOpenRanking(nutrient.id)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
