import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { ThemeContext, useTheme } from '@/lib/theme/themeContext';
import { DARK_THEME, LIGHT_THEME } from '@/lib/theme/themes';
import { CONTENT_WIDTH, DENSE_PADDING, radius } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { useKeyboardHeight } from './keyboard/useKeyboardHeight';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

const MIN_DURATION_MS = 5000;
const READING_MS_PER_CHARACTER = 80;
/** Clears the tab bar, and the footer of a sheet or editor. */
const BOTTOM_OFFSET = 72;

interface Props {
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss: () => void;
}

export function ToastBar({ message, action, onDismiss }: Props): ReactNode {
  const inverseTheme = useTheme().isDark ? LIGHT_THEME : DARK_THEME;
  const keyboardHeight = useKeyboardHeight();
  // Paper's live region covers Android.
  useAnnouncement(Platform.OS === 'ios' ? message : null);

  function runAction(): void {
    // In this order, the action can show a toast of its own.
    onDismiss();
    action?.onPress();
  }

  return (
    <Snackbar
      visible
      role="status"
      duration={Math.max(MIN_DURATION_MS, message.length * READING_MS_PER_CHARACTER)}
      onDismiss={onDismiss}
      wrapperStyle={[styles.wrapper, { bottom: BOTTOM_OFFSET + keyboardHeight }]}
      style={styles.bar}
    >
      <ThemeContext value={inverseTheme}>
        <View style={[layoutStyles.spread, styles.content]}>
          <AppText variant="bodyStrong" tone="strong" style={layoutStyles.spreadText}>
            {message}
          </AppText>
          {action && (
            <View style={styles.action}>
              <TextButton text={action.label} onPress={runAction} />
            </View>
          )}
        </View>
      </ThemeContext>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  bar: { borderRadius: radius.control },
  content: { rowGap: DENSE_PADDING },
  // The button's touch target extends into the bar's padding.
  action: { maxWidth: '100%', marginVertical: -DENSE_PADDING },
});
