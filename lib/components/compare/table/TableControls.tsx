import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { Caption } from '../../ui/Caption';
import { SearchField } from '../../ui/SearchField';
import { SwitchRow } from '../../ui/SwitchRow';

const SWITCH_LABEL = 'Only differences ≥10%';
/** A fixed basis keeps the line's height when the text changes, so that no row moves. */
const SORT_TEXT_WIDTH = 100;

interface Props {
  query: string;
  significantOnly: boolean;
  /** Null if the foods cannot be sorted. */
  sortText: string | null;
  onChangeQuery: (query: string) => void;
  onChangeSignificantOnly: (significantOnly: boolean) => void;
}

export function TableControls({
  query,
  significantOnly,
  sortText,
  onChangeQuery,
  onChangeSignificantOnly,
}: Props): ReactNode {
  const { isSingleColumn, fontScale } = useLayout();
  return (
    <View style={styles.controls}>
      <SearchField
        label="Filter nutrients"
        placeholder="Filter: iron, DHA, leucine…"
        value={query}
        onChangeText={onChangeQuery}
      />
      <View style={[layoutStyles.spread, styles.line]}>
        <SwitchRow
          label={SWITCH_LABEL}
          inlineText={SWITCH_LABEL}
          value={significantOnly}
          onChange={onChangeSignificantOnly}
        />
        <Caption
          numberOfLines={isSingleColumn ? undefined : 1}
          style={!isSingleColumn && [styles.sortText, { flexBasis: SORT_TEXT_WIDTH * fontScale }]}
        >
          {sortText}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.md },
  sortText: { flexGrow: 1, textAlign: 'right' },
  line: { paddingHorizontal: spacing.xs, columnGap: 0 },
});
