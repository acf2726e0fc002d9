import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing, TOUCH_TARGET } from '@/lib/theme/tokens';

import { AppText } from './AppText';

interface Props {
  title: string;
  subtitle: string;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TabTitle({ title, subtitle, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <View style={[layoutStyles.spread, styles.titleRow]}>
        <AppText variant="title" tone="strong" headingLevel={1}>
          {title}
        </AppText>
        <View style={styles.actions}>{children}</View>
      </View>
      <AppText tone="muted">{subtitle}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
  titleRow: { minHeight: TOUCH_TARGET, alignContent: 'center' },
  actions: { flexDirection: 'row' },
});
