import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusMessageProps {
  icon: IconName;
  title: string;
  message: string;
  actions?: readonly ActionButtonProps[];
  headingLevel?: 1 | 2;
}

/** An empty or error state. */
export function StatusMessage({
  icon,
  title,
  message,
  actions = [],
  headingLevel = 2,
}: StatusMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={56} />
      <AppText variant="heading" tone="strong" headingLevel={headingLevel} style={styles.text}>
        {title}
      </AppText>
      <AppText tone="muted" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {actions.map((action) => (
          <ActionButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
