import type { ReactNode } from 'react';

import { useDependentRankings } from '@/hooks/useDependentRankings';
import { useFormulaForm } from '@/hooks/useFormulaForm';
import { Notice } from '@/lib/components/common/Notice';
import { FooterBar } from '@/lib/components/ui/FooterBar';
import { FormTextField } from '@/lib/components/ui/FormTextField';
import { useKeyboardHeight } from '@/lib/components/ui/keyboard/useKeyboardHeight';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { TitleBar } from '@/lib/components/ui/TitleBar';
import { useLayout } from '@/lib/theme/useLayout';
import type { UserFormula } from '@/lib/user/records/formulaKind';

import { DraftActions } from './DraftActions';
import { DraftPreview } from './DraftPreview';
import { SavedFormulaActions } from './SavedFormulaActions';
import { TermsField } from './TermsField';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** On a shorter window, measured in unscaled text, the preview scrolls with the form. */
const PINNED_PREVIEW_MIN_HEIGHT = 720;

interface Props {
  id: string;
  saved: UserFormula | undefined;
}

export function FormulaEditor({ id, saved }: Props): ReactNode {
  const { goBack } = useAppNavigation();
  const { height, fontScale } = useLayout();
  const form = useFormulaForm(id, saved);
  const dependents = useDependentRankings(id);
  const preview = <DraftPreview formulaId={id} form={form} />;
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isPreviewPinned = !isKeyboardOpen && height / fontScale >= PINNED_PREVIEW_MIN_HEIGHT;

  return (
    <ScreenFrame hasBottomInset>
      <TitleBar title={saved ? 'Edit formula' : 'New formula'} onBack={goBack} />
      <ScrollColumn>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          enterKeyHint="done"
          placeholder="High protein, low salt"
        />
        {dependents && <Notice text={`Changing the weights also changes ${dependents}.`} />}
        <TermsField form={form} />
        {!isPreviewPinned && preview}
        {saved && <SavedFormulaActions formula={saved} form={form} />}
      </ScrollColumn>
      <FooterBar>
        {isPreviewPinned && preview}
        <DraftActions formulaId={id} form={form} isNew={!saved} />
      </FooterBar>
    </ScreenFrame>
  );
}
