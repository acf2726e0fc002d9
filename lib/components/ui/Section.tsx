import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { Caption } from './Caption';

interface Props {
  title: string;
  footnote?: string | null;
  children?: ReactNode;
}

/** A labelled group. Without children it is a heading between the rows of a list. */
export function Section({ title, footnote, children }: Props): ReactNode {
  return (
    <View style={[styles.section, children === undefined && styles.listHeading]}>
      <AppText variant="label" tone="muted" headingLevel={2} style={styles.text}>
        {title}
      </AppText>
      {children}
      <Caption style={styles.text}>{footnote}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  listHeading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
});
