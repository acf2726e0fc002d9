import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/lib/nutrition/numbers';
import { spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { StatusMessage } from '../ui/StatusMessage';
import { useAnnouncement } from '../ui/useAnnouncement';

interface Props {
  hasQuery: boolean;
  itemCount: number;
  correctedQuery: string | null;
  isFiltered: boolean;
  onClearFilters: () => void;
  onChangeQuery: (query: string) => void;
}

function describeResults({ itemCount, correctedQuery }: Props): string {
  if (itemCount === 0) return 'No foods found';
  const count = formatCount(itemCount, 'food');
  return correctedQuery === null ? count : `Showing results for “${correctedQuery}” · ${count}`;
}

function renderStatus(props: Props): ReactNode {
  const { hasQuery, itemCount, isFiltered, onClearFilters, onChangeQuery } = props;
  if (itemCount > 0) {
    return (
      hasQuery && (
        <AppText variant="small" tone="muted" style={styles.count}>
          {describeResults(props)}
        </AppText>
      )
    );
  }
  if (!hasQuery) {
    const message = 'Type a name or a food number. Foods you view or star will wait for you here.';
    return <StatusMessage icon="nutrition-outline" title="Find any food" message={message} />;
  }
  const action = isFiltered
    ? { label: 'Search all foods', onPress: onClearFilters }
    : { label: 'Start again', onPress: () => onChangeQuery('') };
  return (
    <StatusMessage
      icon="search-outline"
      title={describeResults(props)}
      message={
        isFiltered
          ? 'Nothing matches within the chosen filters.'
          : 'Check the spelling, or try fewer words.'
      }
      actions={[action]}
    />
  );
}

/** The count above the results, or the message that replaces them. */
export function SearchStatus(props: Props): ReactNode {
  useAnnouncement(props.hasQuery ? describeResults(props) : null);
  return <View aria-live="polite">{renderStatus(props)}</View>;
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
