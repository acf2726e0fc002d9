import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius, spacing } from '@/lib/theme/tokens';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. The modal traps focus and handles Escape and Android's back. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="heading" tone="strong" headingLevel={1}>
            {title}
          </AppText>
          <AppText>{message}</AppText>
          <ButtonRow>
            <ActionButton emphasis="outlined" label={cancelLabel} onPress={onCancel} />
            <ActionButton emphasis="danger" label={confirmLabel} onPress={onConfirm} />
          </ButtonRow>
        </ScrollView>
      </Dialog>
    </Modal>
  );
}

const useStyles = createThemedStyles((theme) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radius.sheet,
    backgroundColor: theme.card,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
}));
