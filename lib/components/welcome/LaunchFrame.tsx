import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useTheme } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';

import { ActionButton, type ActionButtonProps } from '../ui/ActionButton';
import { ScreenFrame } from '../ui/ScreenFrame';

interface Props {
  actions?: readonly ActionButtonProps[];
  children: ReactNode;
}

/** The layout of the screens before the app: centred content, with the actions always in view. */
export function LaunchFrame({ actions = [], children }: Props): ReactNode {
  const { accentFill } = useTheme();
  return (
    <ScreenFrame hasBottomInset>
      <LinearGradient colors={[getTint(accentFill), `${accentFill}00`]} style={styles.glow} />
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[layoutStyles.column, styles.column, styles.content]}
      >
        {children}
      </ScrollView>
      <View style={[layoutStyles.column, styles.column, styles.actions]}>
        {actions.map((action) => (
          <ActionButton key={action.label} {...action} />
        ))}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '55%' },
  column: { maxWidth: 440, paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingVertical: spacing.lg },
  actions: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
