import { useState, type ReactNode } from 'react';

import { useScreenAction } from '@/hooks/useAsyncAction';
import { useBackup } from '@/hooks/useBackup';
import { useDependentRankings } from '@/hooks/useDependentRankings';
import { useHasUnsavedChanges, type FormulaForm } from '@/hooks/useFormulaForm';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';
import { deleteFormula } from '@/lib/state/formulaActions';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import type { UserFormula } from '@/lib/user/records/formulaKind';

import { useDuplicateFormula } from './useDuplicateFormula';

interface Props {
  formula: UserFormula;
  form: FormulaForm;
}

export function SavedFormulaActions({ formula, form }: Props): ReactNode {
  const hasUnsavedChanges = useHasUnsavedChanges(form);
  const { shareFormula } = useBackup();
  const duplicateFormula = useDuplicateFormula();
  const runAction = useScreenAction(describeWriteFailure);
  const dependents = useDependentRankings(formula.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    runAction(() => deleteFormula(formula));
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
          message={
            dependents
              ? `It is used by ${dependents}. The filters there are kept, and you can choose something else to rank by.`
              : 'No saved ranking uses it.'
          }
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
