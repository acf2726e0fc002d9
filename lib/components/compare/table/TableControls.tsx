import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';

import { Caption } from '../../ui/Caption';
import { SearchField } from '../../ui/SearchField';
import { SwitchRow } from '../../ui/SwitchRow';

const SWITCH_LABEL = 'Only differences ≥10%';

interface Props {
  query: string;
  significantOnly: boolean;
  canSort: boolean;
  onChangeQuery: (query: string) => void;
  onChangeSignificantOnly: (significantOnly: boolean) => void;
}

export function TableControls({
  query,
  significantOnly,
  canSort,
  onChangeQuery,
  onChangeSignificantOnly,
}: Props): ReactNode {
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
        {canSort && <Caption>Tap a row to sort</Caption>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.md },
  line: { paddingHorizontal: spacing.xs },
});
