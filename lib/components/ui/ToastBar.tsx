import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { CONTENT_WIDTH, radius } from '@/lib/theme/tokens';

import { useAnnouncement } from './useAnnouncement';

const DURATION_MS = 5000;
/** Clears the tab bar and the editor's buttons. */
const BOTTOM_OFFSET = 68;

interface Props {
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss: () => void;
}

export function ToastBar({ message, action, onDismiss }: Props): ReactNode {
  // Paper's live region covers Android.
  useAnnouncement(Platform.OS === 'ios' ? message : null);
  return (
    <Snackbar
      visible
      role="status"
      duration={DURATION_MS}
      action={action}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  bar: { borderRadius: radius.control },
});
