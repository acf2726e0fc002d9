import type { ReactNode } from 'react';

import { LeaveGuard } from '@/app/navigation/LeaveGuard';
import { useDependentRankings } from '@/hooks/useDependentRankings';
import { useFormulaForm } from '@/hooks/useFormulaForm';
import { useFormulaPreview } from '@/hooks/useFormulaPreview';
import { Notice } from '@/lib/components/common/Notice';
import { TopFive } from '@/lib/components/formulas/TopFive';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { FooterBar } from '@/lib/components/ui/FooterBar';
import { useKeyboardHeight } from '@/lib/components/ui/keyboard/useKeyboardHeight';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { TextField } from '@/lib/components/ui/TextField';
import { TitleBar } from '@/lib/components/ui/TitleBar';
import { useLayout } from '@/lib/theme/useLayout';
import type { UserFormula } from '@/lib/user/records/formulaKind';

import { SavedFormulaActions } from './SavedFormulaActions';
import { TermsField } from './TermsField';
import { useApplyFormula } from './useApplyFormula';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** On a shorter window, measured in unscaled text, the preview scrolls with the form. */
const PINNED_PREVIEW_MIN_HEIGHT = 720;

interface Props {
  id: string;
  saved: UserFormula | undefined;
}

export function FormulaEditor({ id, saved }: Props): ReactNode {
  const { goBack } = useAppNavigation();
  const applyFormula = useApplyFormula();
  const { height, fontScale } = useLayout();
  const { name, terms, isDirty, saveError, changeWeight, removeTerm, submitForm } = useFormulaForm(
    id,
    saved
  );
  const dependents = useDependentRankings(id);
  const preview = <TopFive isDense {...useFormulaPreview(terms.field.value, id)} />;
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isPreviewPinned = !isKeyboardOpen && height / fontScale >= PINNED_PREVIEW_MIN_HEIGHT;
  const isSaved = saved !== undefined && !isDirty;
  const { ref: nameInputRef, value: nameText, onChange: changeName } = name.field;

  return (
    <ScreenFrame hasBottomInset>
      <TitleBar title={saved ? 'Edit formula' : 'New formula'} onBack={goBack} />
      <ScrollColumn>
        <TextField
          ref={nameInputRef}
          label="Name"
          enterKeyHint="done"
          placeholder="High protein, low salt"
          value={nameText}
          error={name.fieldState.error?.message}
          onChangeText={changeName}
        />
        {dependents && <Notice text={`Changing the weights also changes ${dependents}.`} />}
        <TermsField
          terms={terms.field.value}
          error={terms.fieldState.error?.message}
          onChange={terms.field.onChange}
          onChangeWeight={changeWeight}
          onRemove={removeTerm}
        />
        {!isPreviewPinned && preview}
        {saved && <SavedFormulaActions formula={saved} hasUnsavedChanges={isDirty} />}
      </ScrollColumn>
      <FooterBar>
        {isPreviewPinned && preview}
        <ErrorText message={saveError} />
        <ButtonRow>
          <ActionButton
            emphasis={isSaved ? 'outlined' : 'main'}
            label={isSaved ? 'Saved' : 'Save'}
            disabled={isSaved}
            onPress={submitForm}
          />
          <ActionButton
            emphasis={isSaved ? 'main' : 'outlined'}
            label="Apply to Rankings"
            disabled={!isSaved}
            onPress={() => applyFormula(id)}
          />
        </ButtonRow>
      </FooterBar>
      <LeaveGuard noun="formula" hasUnsavedChanges={isDirty} />
    </ScreenFrame>
  );
}
