import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchResults } from '@/hooks/useSearchResults';
import { AppText } from '@/lib/components/ui/AppText';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { ToggleChip } from '@/lib/components/ui/ToggleChip';
import { useAnnouncement } from '@/lib/components/ui/useAnnouncement';
import { formatCount } from '@/lib/nutrition/numbers';
import { NUTRIENT_ROLES } from '@/lib/nutrition/nutrientRoles';
import { formatAmount } from '@/lib/search/extractAmount';
import { EMPTY_CRITERIA, isMyFoods, type SearchCriteria } from '@/lib/search/searchCriteria';
import type { FoodSearchResult } from '@/lib/search/searchFoods';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';

const NO_MATCH_TITLE = 'No foods found';
const EXAMPLE_QUERIES = ['Greek yogurt', 'Fried tofu', '1 cup milk', 'High in iron'];

interface Props {
  results: SearchResults;
  isListEmpty: boolean;
  /** A picker neither opens a food at an amount nor offers a ranking. */
  isPicker: boolean;
  onChange: (changes: Partial<SearchCriteria>) => void;
}

function describeMatches(
  { matches, correctedQuery, amount }: FoodSearchResult,
  isPicker: boolean
): string {
  if (matches.length === 0) return NO_MATCH_TITLE;
  return [
    correctedQuery !== null && `Showing results for “${correctedQuery}”`,
    amount && !isPicker && `Opens at ${formatAmount(amount)}`,
    formatCount(matches.length, 'food'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function renderEmptyList({ results, isPicker, onChange }: Props): ReactNode {
  if (results.criteria.isFavouritesOnly) {
    return (
      <StatusMessage
        icon="star-outline"
        title="No favourites here"
        message="Open a food and tap its star to keep it in this list."
        actions={[{ label: 'Search all foods', onPress: () => onChange(EMPTY_CRITERIA) }]}
      />
    );
  }
  if (isMyFoods(results.criteria)) {
    return (
      <StatusMessage
        icon="reader-outline"
        title={
          results.criteria.groups.length > 0
            ? 'None of yours in this group'
            : 'No foods of your own yet'
        }
        message="Foods and recipes that you add in Search are ranked, compared and scored like any other."
      />
    );
  }
  return (
    <>
      <StatusMessage
        icon="nutrition-outline"
        title="Find any food"
        message="Type a name or a food number. Foods you view will wait for you here."
      />
      {!isPicker && (
        <View style={[layoutStyles.wrap, styles.examples]}>
          {EXAMPLE_QUERIES.map((query) => (
            <ToggleChip
              key={query}
              role="button"
              icon="search"
              text={query}
              label={`Search for ${query}`}
              isSelected={false}
              onPress={() => onChange({ query })}
            />
          ))}
        </View>
      )}
    </>
  );
}

function renderNoMatch({ results: { criteria }, isListEmpty, onChange }: Props): ReactNode {
  if (criteria.isFavouritesOnly || criteria.groups.length + criteria.tableIds.length > 0) {
    const clearFilters = (): void => onChange({ ...EMPTY_CRITERIA, query: criteria.query });
    return (
      <StatusMessage
        icon="search-outline"
        title={NO_MATCH_TITLE}
        message="Nothing matches within the chosen filters."
        actions={[{ label: 'Search all foods', onPress: clearFilters }]}
      />
    );
  }
  if (isListEmpty) {
    return (
      <StatusMessage
        icon="search-outline"
        title={NO_MATCH_TITLE}
        message="Check the spelling, or try another name for it."
        actions={[{ label: 'Start again', onPress: () => onChange({ query: '' }) }]}
      />
    );
  }
  // Compact, so that the suggestions show above the keyboard.
  return (
    <View style={styles.compactMessage}>
      <AppText variant="heading" tone="strong" headingLevel={2}>
        {NO_MATCH_TITLE}
      </AppText>
      <AppText
        tone="muted"
        numberOfLines={3}
      >{`Pith has nothing called “${criteria.query}”.`}</AppText>
    </View>
  );
}

/** The count above the results, or the message that replaces them. */
export function SearchStatus(props: Props): ReactNode {
  const {
    results: { foodResult, nutrientRequest },
    isListEmpty,
    isPicker,
  } = props;
  const hasMatches = Boolean(foodResult?.matches.length);
  const isRankingOnly = !hasMatches && nutrientRequest !== null && !isPicker;
  const summary = foodResult && !isRankingOnly ? describeMatches(foodResult, isPicker) : null;
  useAnnouncement(summary);
  return (
    <View aria-live="polite">
      {!foodResult && isListEmpty && renderEmptyList(props)}
      {isRankingOnly && (
        <AppText tone="muted" style={styles.count}>
          {NUTRIENT_ROLES.get(nutrientRequest.nutrient.id)}
        </AppText>
      )}
      {hasMatches && (
        <AppText variant="small" tone="muted" style={styles.count}>
          {summary}
        </AppText>
      )}
      {summary !== null && !hasMatches && (
        <View testID="search-no-match">{renderNoMatch(props)}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  compactMessage: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.md },
  examples: { justifyContent: 'center', marginTop: -spacing.lg },
});
