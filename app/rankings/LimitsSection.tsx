import { useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useSetting } from '@/hooks/useSetting';
import { IconButton } from '@/lib/components/ui/IconButton';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { addLimit, describeLimit, type Limit } from '@/lib/nutrition/ranking/limit';
import type { RankingView } from '@/lib/nutrition/ranking/rankingView';
import { updateRankingView } from '@/lib/state/rankingStore';

import { LimitSheet } from './LimitSheet';

export function LimitsSection({ view: { limits, basis } }: { view: RankingView }): ReactNode {
  const { nutrients } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const [editedLimit, setEditedLimit] = useState<Limit | 'new' | null>(null);

  function renderLimit(limit: Limit): ReactNode {
    const text = describeLimit(limit, nutrients, energyUnit);
    const removeLimit = (): void =>
      updateRankingView({ limits: limits.filter((other) => other !== limit) });
    return (
      <ListRow
        key={text}
        title={text}
        onPress={() => setEditedLimit(limit)}
        control={<IconButton icon="close" label={`Remove limit: ${text}`} onPress={removeLimit} />}
      />
    );
  }

  function saveLimit(limit: Limit): void {
    const otherLimits = limits.filter((other) => other !== editedLimit);
    updateRankingView({ limits: addLimit(otherLimits, limit) });
    setEditedLimit(null);
  }

  return (
    <Section title="Limits" footnote="A food without a value for a limit does not pass it.">
      <RowGroup>
        {limits.map(renderLimit)}
        <ListRow
          icon="add-circle-outline"
          title="Add a limit"
          onPress={() => setEditedLimit('new')}
        />
      </RowGroup>
      {editedLimit && (
        <LimitSheet
          limit={editedLimit === 'new' ? undefined : editedLimit}
          defaultBasis={basis === 'dry' ? 'eaten' : basis}
          onSave={saveLimit}
          onClose={() => setEditedLimit(null)}
        />
      )}
    </Section>
  );
}
