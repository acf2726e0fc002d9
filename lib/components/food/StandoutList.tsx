import type { ReactNode } from 'react';

import type { Standout } from '@/lib/nutrition/detail/standouts';
import { formatInteger } from '@/lib/nutrition/numbers';

import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

interface Props {
  standouts: readonly Standout[];
  isEveryday: boolean;
  onOpenRanking: (nutrientId: string) => void;
}

export function StandoutList({ standouts, isEveryday, onOpenRanking }: Props): ReactNode {
  if (standouts.length === 0) return null;
  const footnote = isEveryday
    ? 'Its rank per 100 g among everyday foods.'
    : 'Where it would rank per 100 g among everyday foods. It is not one of them.';
  return (
    <Section title="Stands out for" footnote={footnote}>
      <RowGroup>
        {standouts.map(({ nutrient, rank, rankedCount }) => (
          <ListRow
            key={nutrient.id}
            title={nutrient.name}
            value={`No. ${formatInteger(rank)} of ${formatInteger(rankedCount)}`}
            endIcon="chevron-forward"
            onPress={() => onOpenRanking(nutrient.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
