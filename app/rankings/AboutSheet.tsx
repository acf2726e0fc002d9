import type { ReactNode } from 'react';

import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { listLegendEntries } from '@/lib/nutrition/ranking/listLegendEntries';
import type { RankingQuery } from '@/lib/nutrition/ranking/rankingQuery';

interface Props {
  query: RankingQuery;
  onClose: () => void;
}

export function AboutSheet({ query, onClose }: Props): ReactNode {
  const { name, summary, method } = query.subject;
  return (
    <BottomSheet title={name} onClose={onClose}>
      {summary !== null && (
        <AppText variant="input" tone="strong">
          {summary}
        </AppText>
      )}
      {method.map((paragraph) => (
        <AppText key={paragraph} selectable>
          {paragraph}
        </AppText>
      ))}
      <Section title="Reading this list">
        <RowGroup>
          {listLegendEntries(query).map((entry) => (
            <ListRow key={entry.title} {...entry} />
          ))}
        </RowGroup>
      </Section>
    </BottomSheet>
  );
}
