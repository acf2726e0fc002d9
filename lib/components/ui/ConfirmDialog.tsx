import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './overlay/Overlay';
import { OverlayTitle } from './overlay/OverlayTitle';

const MAX_WIDTH = 400;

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
  const { width, height } = useLayout();
  // On iOS, Paper applies `maxWidth` and `maxHeight` to an inner view of the dialog.
  const sizeStyle = { width: Math.min(MAX_WIDTH, width * 0.88), maxHeight: height * 0.8 };
  return (
    <Overlay label={title} onRequestClose={onCancel}>
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onCancel}
        style={[styles.dialog, sizeStyle]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <OverlayTitle title={title} />
          <AppText>{message}</AppText>
          <ButtonRow>
            <ActionButton emphasis="outlined" label={cancelLabel} onPress={onCancel} />
            <ActionButton emphasis="danger" label={confirmLabel} onPress={onConfirm} />
          </ButtonRow>
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const useStyles = createThemedStyles((theme) => ({
  dialog: {
    alignSelf: 'center',
    borderRadius: radius.sheet,
    backgroundColor: theme.card,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
}));
