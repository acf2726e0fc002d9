import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFormAction } from '@/hooks/useAsyncAction';
import { useCatalog } from '@/hooks/useCatalog';
import { usePerson } from '@/hooks/usePerson';
import { EXPORT_FAILURE_MESSAGE } from '@/hooks/useShareFile';
import { CheckboxRow } from '@/lib/components/common/CheckboxRow';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { AppText } from '@/lib/components/ui/AppText';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { SwitchRow } from '@/lib/components/ui/SwitchRow';
import { TextButton } from '@/lib/components/ui/TextButton';
import { TextField } from '@/lib/components/ui/TextField';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import { createHandout, type HandoutContent, type HandoutRow } from '@/lib/export/handouts/handout';
import { shareFile } from '@/lib/export/shareFile';
import { toggleItem } from '@/lib/nutrition/toggleItem';
import { layoutStyles } from '@/lib/theme/layoutStyles';

interface Props {
  content: HandoutContent;
  onClose: () => void;
}

export function HandoutSheet({ content, onClose }: Props): ReactNode {
  const { tables } = useCatalog();
  const { runAction, isRunning, error } = useFormAction(EXPORT_FAILURE_MESSAGE);
  const [text, setText] = useState({ title: '', note: '' });
  const [sharedText, setSharedText] = useState(text);
  const [excludedRowIds, setExcludedRowIds] = useState<readonly string[]>([]);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const hasUnsharedText = text !== sharedText && text.title + text.note !== '';
  const [namesPerson, setNamesPerson] = useState(false);
  const activePerson = usePerson();
  const { rows, person = activePerson } = content;
  const includedCount = rows.filter((row) => !excludedRowIds.includes(row.id)).length;
  const includesAll = includedCount === rows.length;

  async function shareHandout(): Promise<void> {
    await shareFile(
      createHandout(
        { ...content, person },
        { ...text, excludedRowIds, namesPerson },
        tables,
        new Date()
      )
    );
    setSharedText(text);
  }

  const renderRow = useCallback(
    ({ id, ...row }: HandoutRow) => (
      <CheckboxRow
        {...row}
        isChecked={!excludedRowIds.includes(id)}
        onPress={() => setExcludedRowIds((ids) => toggleItem(ids, id))}
      />
    ),
    [excludedRowIds]
  );

  const header = (
    <View style={layoutStyles.tightStack}>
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
      {person.origin === 'profile' && (
        <RowGroup>
          <SwitchRow
            label={`Name ${person.name} on the handout`}
            value={namesPerson}
            onChange={setNamesPerson}
          />
        </RowGroup>
      )}
      {rows.length > 0 && (
        <View style={layoutStyles.spread}>
          <AppText
            variant="bodyStrong"
            headingLevel={2}
          >{`Rows to include: ${includedCount} of ${rows.length}`}</AppText>
          <TextButton
            text={includesAll ? 'Untick all' : 'Tick all'}
            onPress={() => setExcludedRowIds(includesAll ? rows.map((row) => row.id) : [])}
          />
        </View>
      )}
    </View>
  );

  return (
    <BottomSheet
      title="Share as PDF"
      hasOwnList
      onClose={hasUnsharedText ? () => setIsConfirmingClose(true) : onClose}
      footer={
        <>
          <ErrorText message={error} />
          <ActionButton
            label="Create PDF"
            icon="document-text-outline"
            isBusy={isRunning}
            disabled={includedCount === 0 && !includesAll}
            onPress={() => runAction(shareHandout)}
          />
        </>
      }
    >
      <VirtualList items={rows} renderItem={renderRow} header={header} />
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
