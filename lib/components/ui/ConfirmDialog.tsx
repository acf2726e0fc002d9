import { useState, type ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius, spacing } from '@/lib/theme/tokens';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { ModalLayer } from './ModalLayer';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const styles = useStyles();
  // iOS hangs if a modal and its parent modal close together, so there the dialog closes first.
  const [isDismissing, setIsDismissing] = useState(false);
  const confirmAction = Platform.OS === 'ios' ? () => setIsDismissing(true) : onConfirm;
  return (
    <ModalLayer
      label={title}
      visible={!isDismissing}
      onDismiss={isDismissing ? onConfirm : undefined}
      onRequestClose={onCancel}
    >
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText variant="heading" tone="strong" headingLevel={1}>
            {title}
          </AppText>
          <AppText>{message}</AppText>
          <ButtonRow>
            <ActionButton emphasis="outlined" label={cancelLabel} onPress={onCancel} />
            <ActionButton emphasis="danger" label={confirmLabel} onPress={confirmAction} />
          </ButtonRow>
        </ScrollView>
      </Dialog>
    </ModalLayer>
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
