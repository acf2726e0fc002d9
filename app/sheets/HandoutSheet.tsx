import { useState, type ReactNode } from 'react';

import { useFormAction } from '@/hooks/useAsyncAction';
import { useCatalog } from '@/hooks/useCatalog';
import { EXPORT_FAILURE_MESSAGE } from '@/hooks/useShareFile';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { Caption } from '@/lib/components/ui/Caption';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { TextField } from '@/lib/components/ui/TextField';
import { createHandout, type HandoutContent } from '@/lib/export/handouts/handout';
import { shareFile } from '@/lib/export/shareFile';

interface Props {
  content: HandoutContent;
  onClose: () => void;
}

export function HandoutSheet({ content, onClose }: Props): ReactNode {
  const { tables } = useCatalog();
  const { runAction, isRunning, error } = useFormAction(EXPORT_FAILURE_MESSAGE);
  const [text, setText] = useState({ title: '', note: '' });
  const [sharedText, setSharedText] = useState(text);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const hasUnsharedText = text !== sharedText && text.title + text.note !== '';

  async function shareHandout(): Promise<void> {
    await shareFile(createHandout(content, text, tables, new Date()));
    setSharedText(text);
  }

  return (
    <BottomSheet
      title="Share as PDF"
      onClose={hasUnsharedText ? () => setIsConfirmingClose(true) : onClose}
      footer={
        <ActionButton
          label="Create PDF"
          isBusy={isRunning}
          icon="document-text-outline"
          onPress={() => runAction(shareHandout)}
        />
      }
    >
      <TextField
        label="Title (optional)"
        placeholder={content.defaultTitle}
        value={text.title}
        onChangeText={(title) => setText({ ...text, title })}
      />
      <TextField
        multiline
        label="Note for the client (optional)"
        value={text.note}
        onChangeText={(note) => setText({ ...text, note })}
      />
      <Caption>
        The handout also carries the basis, the date, the data credit and the disclaimer.
      </Caption>
      <ErrorText message={error} />
      {isConfirmingClose && (
        <ConfirmDialog
          title="Discard your text?"
          message="The title and note are not in a PDF yet."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </BottomSheet>
  );
}
