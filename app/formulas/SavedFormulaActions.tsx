import { useState, type ReactNode } from 'react';

import { useScreenAction } from '@/hooks/useAsyncAction';
import { useBackup } from '@/hooks/useBackup';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';
import { deleteFormula } from '@/lib/state/formulaActions';
import { WRITE_FAILURE_MESSAGE } from '@/lib/state/toastStore';
import type { UserFormula } from '@/lib/user/userData';

import { useDuplicateFormula } from './useDuplicateFormula';

interface Props {
  formula: UserFormula;
  hasUnsavedChanges: boolean;
}

export function SavedFormulaActions({ formula, hasUnsavedChanges }: Props): ReactNode {
  const { shareFormula } = useBackup();
  const duplicateFormula = useDuplicateFormula();
  const runAction = useScreenAction(WRITE_FAILURE_MESSAGE);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    runAction(() => deleteFormula(formula.id));
  }

  return (
    <>
      <ButtonRow>
        <ActionButton
          emphasis="outlined"
          label="Duplicate"
          disabled={hasUnsavedChanges}
          onPress={() => duplicateFormula(formula)}
        />
        <ActionButton
          emphasis="outlined"
          label="Share"
          disabled={hasUnsavedChanges}
          onPress={() => shareFormula(formula)}
        />
        <ActionButton emphasis="danger" label="Delete" onPress={() => setIsConfirming(true)} />
      </ButtonRow>
      {isConfirming && (
        <ConfirmDialog
          title={`Delete “${formula.name}”?`}
          message="This cannot be undone."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
