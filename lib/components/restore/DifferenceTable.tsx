import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from '../ui/AppText';

const ABSENT_TEXT = 'Not used';

interface Props {
  differences: readonly { label: string; current?: string; incoming?: string }[];
}

/** The fields in which two versions of a record differ, side by side. */
export function DifferenceTable({ differences }: Props): ReactNode {
  const styles = useStyles();
  const { isSingleColumn } = useLayout();
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {!isSingleColumn && <View style={styles.label} />}
        <AppText variant="label" tone="muted" style={styles.value}>
          Yours
        </AppText>
        <AppText variant="label" tone="accent" style={styles.value}>
          File
        </AppText>
      </View>
      {differences.map(({ label, current = ABSENT_TEXT, incoming = ABSENT_TEXT }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: yours ${current}, in the file ${incoming}`}
          style={[styles.row, styles.divided]}
        >
          <AppText
            variant="small"
            tone="muted"
            style={isSingleColumn ? styles.fullLabel : styles.label}
          >
            {label}
          </AppText>
          <AppText variant="small" tone="strong" style={styles.value}>
            {current}
          </AppText>
          <AppText variant="small" tone="accent" style={styles.value}>
            {incoming}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingVertical: 6 },
  divided: { borderTopWidth: 1, borderTopColor: theme.raised },
  label: { width: 88 },
  fullLabel: { width: '100%' },
  value: { flex: 1, minWidth: 0 },
}));
