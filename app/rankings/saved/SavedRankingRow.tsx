import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ViewDescription } from '@/hooks/useViewDescriber';
import { IconButton } from '@/lib/components/ui/IconButton';
import { ListRow } from '@/lib/components/ui/ListRow';
import { Panel } from '@/lib/components/ui/Panel';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { spacing } from '@/lib/theme/tokens';

function describeProblem({ hasTarget, isAvailable }: ViewDescription): string | null {
  if (!hasTarget) return 'Choose something else to rank by';
  return isAvailable ? null : 'Unavailable: it needs food data that is not here';
}

interface Props {
  name: string;
  view: ViewDescription;
  onOpen: () => void;
  onEdit: () => void;
}

/** A ranking that cannot be opened leads to its editor instead. */
export function SavedRankingRow({ name, view, onOpen, onEdit }: Props): ReactNode {
  const problem = describeProblem(view);
  return (
    <Panel isFlush style={styles.card}>
      <ListRow
        icon={problem ? 'alert-circle-outline' : 'bookmark'}
        title={name}
        detail={joinDetails([problem, view.description])}
        onPress={problem ? onEdit : onOpen}
        control={
          <IconButton
            icon="ellipsis-horizontal"
            label={`Edit ${name}`}
            tone="muted"
            onPress={onEdit}
          />
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
