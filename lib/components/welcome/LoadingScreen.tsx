import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/lib/theme/themeContext';
import { spacing } from '@/lib/theme/tokens';

import { BrandMark } from '../ui/BrandMark';
import { ScreenFrame } from '../ui/ScreenFrame';

export function LoadingScreen({ label }: { label: string }): ReactNode {
  return (
    <ScreenFrame hasBottomInset>
      <View style={styles.content}>
        <BrandMark />
        <ActivityIndicator aria-label={label} color={useTheme().accentFill} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
