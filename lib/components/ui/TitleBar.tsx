import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  onBack: () => void;
  /** One icon button. */
  children?: ReactNode;
}

/** The top bar of a pushed screen. */
export function TitleBar({ title, onBack, children }: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  return (
    <View style={[layoutStyles.column, layoutStyles.row, styles.bar]}>
      <IconButton icon="chevron-back" label="Back" tone="strong" onPress={onBack} />
      <AppText
        variant="heading"
        tone="strong"
        headingLevel={1}
        numberOfLines={isSingleColumn ? 2 : 1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: spacing.xs },
  title: { flex: 1, textAlign: 'center' },
  action: { width: TOUCH_TARGET },
});
