import type { ReactNode } from 'react';

import { useHasUnsavedChanges, type FormulaForm } from '@/hooks/useFormulaForm';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { ErrorText } from '@/lib/components/ui/ErrorText';

import { useApplyFormula } from './useApplyFormula';
import { LeaveGuard } from '../navigation/LeaveGuard';

interface Props {
  formulaId: string;
  form: FormulaForm;
  isNew: boolean;
}

export function DraftActions({ formulaId, form, isNew }: Props): ReactNode {
  const applyFormula = useApplyFormula();
  const hasUnsavedChanges = useHasUnsavedChanges(form);
  const isSaved = !isNew && !hasUnsavedChanges;
  return (
    <>
      <ErrorText message={form.saveError} />
      <ButtonRow>
        <ActionButton
          emphasis={isSaved ? 'outlined' : 'main'}
          label={isSaved ? 'Saved' : 'Save'}
          disabled={isSaved}
          onPress={form.submitForm}
        />
        <ActionButton
          emphasis={isSaved ? 'main' : 'outlined'}
          label="Apply to Rankings"
          disabled={!isSaved}
          onPress={() => applyFormula(formulaId)}
        />
      </ButtonRow>
      <LeaveGuard noun="formula" hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}
