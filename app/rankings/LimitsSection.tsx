import { useState, type ReactNode } from 'react';

import { IconButton } from '@/lib/components/ui/IconButton';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { SwitchRow } from '@/lib/components/ui/SwitchRow';
import { listLimitFilters } from '@/lib/nutrition/ranking/activeFilters';
import { addLimit, describeLimit, type Limit } from '@/lib/nutrition/ranking/limit';
import type { RankingQuery } from '@/lib/nutrition/ranking/rankingQuery';
import { getPresetLimitChanges, type ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';

import { LimitSheet } from './LimitSheet';
import { removeFilter } from './removeFilter';

interface Props {
  query: RankingQuery;
  onChange: (update: ViewUpdate) => void;
}

export function LimitsSection({ query: { view, subject, context }, onChange }: Props): ReactNode {
  const [editedLimit, setEditedLimit] = useState<Limit | 'new' | null>(null);

  function saveLimit(limit: Limit): void {
    const otherLimits = view.limits.filter((other) => other !== editedLimit);
    onChange({ limits: addLimit(otherLimits, limit) });
    setEditedLimit(null);
  }

  return (
    <Section title="Limits" footnote="A food without a value for a limit does not pass it.">
      {subject.limits && (
        <RowGroup>
          <SwitchRow
            label={`Limits of ${subject.name}`}
            detail={subject.limits
              .map((limit) => describeLimit(limit, context.nutrients, context.energyUnit))
              .join('\n')}
            value={view.usesPresetLimits}
            onChange={(isEnabled) => onChange(getPresetLimitChanges(view, isEnabled))}
          />
        </RowGroup>
      )}
      <RowGroup>
        {listLimitFilters(view, context).map((filter, index) => (
          <ListRow
            key={filter.label}
            title={filter.label}
            onPress={() => setEditedLimit(view.limits[index])}
            control={
              <IconButton
                icon="close"
                label={`Remove limit: ${filter.label}`}
                onPress={() => removeFilter(filter, onChange)}
              />
            }
          />
        ))}
        <ListRow
          icon="add-circle-outline"
          title="Add a limit"
          onPress={() => setEditedLimit('new')}
        />
      </RowGroup>
      {editedLimit && (
        <LimitSheet
          limit={editedLimit === 'new' ? undefined : editedLimit}
          defaultBasis={subject.basis === null || subject.basis === 'dry' ? 'eaten' : subject.basis}
          onSave={saveLimit}
          onClose={() => setEditedLimit(null)}
        />
      )}
    </Section>
  );
}
