import { useState, type ReactNode } from 'react';

import { useFormAction } from '@/hooks/useAsyncAction';
import { useSavedRankings, type DescribedRanking } from '@/hooks/useSavedRankings';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { IconButton } from '@/lib/components/ui/IconButton';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { TextField } from '@/lib/components/ui/TextField';
import { createCopyName, nameSchema, truncateName } from '@/lib/nutrition/scores/formula';
import { applyRankingParams } from '@/lib/state/rankingStore';
import { saveCurrentRanking } from '@/lib/state/savedRankingActions';
import { showToast, WRITE_FAILURE_MESSAGE } from '@/lib/state/toastStore';
import { commitChanges } from '@/lib/state/userDataStore';

interface Props {
  defaultName: string;
  onClose: () => void;
}

export function SavedRankingsSheet({ defaultName, onClose }: Props): ReactNode {
  const savedRankings = useSavedRankings();
  const { runAction, error } = useFormAction(WRITE_FAILURE_MESSAGE);
  const [nameText, setNameText] = useState('');
  const [rankingToDelete, setRankingToDelete] = useState<DescribedRanking | null>(null);
  const usedNames = savedRankings.map((saved) => saved.name);
  const unusedName = usedNames.includes(defaultName)
    ? createCopyName(defaultName, usedNames)
    : truncateName(defaultName);
  const name = nameSchema
    .refine((text) => !usedNames.includes(text), 'Another saved ranking has this name.')
    .safeParse(nameText.trim() || unusedName);

  async function saveRanking(): Promise<void> {
    if (!name.success) return;
    await saveCurrentRanking(name.data);
    onClose();
    showToast(`Saved “${name.data}”.`);
  }

  function deleteRanking({ id }: DescribedRanking): void {
    setRankingToDelete(null);
    runAction(() => commitChanges([{ type: 'deleteSavedRanking', id }]));
  }

  const renderRanking = (saved: DescribedRanking): ReactNode => (
    <ListRow
      key={saved.id}
      title={saved.name}
      detail={saved.description}
      onPress={
        saved.isAvailable
          ? () => {
              applyRankingParams(saved.params);
              onClose();
            }
          : undefined
      }
      control={
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={`Delete ${saved.name}`}
          onPress={() => setRankingToDelete(saved)}
        />
      }
    />
  );

  return (
    <BottomSheet title="Saved rankings" onClose={onClose}>
      {savedRankings.length > 0 && <RowGroup>{savedRankings.map(renderRanking)}</RowGroup>}
      <Section title="Save this ranking" footnote="Its basis, order and filters are saved with it.">
        <TextField
          label="Name"
          placeholder={unusedName}
          value={nameText}
          error={name.error?.issues[0].message}
          onChangeText={setNameText}
          onSubmitEditing={() => runAction(saveRanking)}
        />
        <ErrorText message={error} />
        <ActionButton
          label="Save ranking"
          icon="bookmark-outline"
          onPress={() => runAction(saveRanking)}
        />
      </Section>
      {rankingToDelete && (
        <ConfirmDialog
          title={`Delete “${rankingToDelete.name}”?`}
          message="This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => deleteRanking(rankingToDelete)}
          onCancel={() => setRankingToDelete(null)}
        />
      )}
    </BottomSheet>
  );
}
