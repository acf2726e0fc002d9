import { useEffect, type ReactNode } from 'react';

import { LeaveGuard } from '@/app/navigation/LeaveGuard';
import { useLabelForm } from '@/hooks/useLabelForm';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { FooterBar } from '@/lib/components/ui/FooterBar';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { SegmentedControl } from '@/lib/components/ui/SegmentedControl';
import { TitleBar } from '@/lib/components/ui/TitleBar';
import type { LabelContext, LabelForm } from '@/lib/nutrition/own/label/labelForm';
import { LABEL_FORMATS } from '@/lib/nutrition/own/label/labelFormats';
import { LABEL_FORMAT_IDS } from '@/lib/nutrition/own/ownFood';
import { formatOwnFoodId } from '@/lib/nutrition/own/ownTable';

import { AboutSection } from './AboutSection';
import { DeleteFoodButton } from './DeleteFoodButton';
import { EstimatesSection } from './EstimatesSection';
import { LabelPanel } from './LabelPanel';
import { LabelTextField } from './LabelTextField';
import { useAppNavigation } from '../navigation/useAppNavigation';

const FORMAT_SEGMENTS = LABEL_FORMAT_IDS.map((value) => ({
  value,
  text: LABEL_FORMATS[value].name,
}));

interface Props {
  id: string;
  isNew: boolean;
  initialValues: LabelForm;
  context: LabelContext;
}

export function FoodEditor({ id, isNew, initialValues, context }: Props): ReactNode {
  const { goBack, returnToFood } = useAppNavigation();
  const form = useLabelForm(id, initialValues, context);
  const foodId = formatOwnFoodId(id);

  // In an effect, so that the leave guard is off by then.
  useEffect(() => {
    if (form.isSaved) returnToFood(foodId);
  }, [form.isSaved, foodId, returnToFood]);

  return (
    <ScreenFrame hasBottomInset>
      <TitleBar title={isNew ? 'New food' : 'Edit food'} onBack={goBack} />
      <ScrollColumn>
        <LabelTextField form={form} name="name" label="Name" placeholder="Brand and product" />
        <SegmentedControl
          label="Kind of label"
          segments={FORMAT_SEGMENTS}
          value={form.values.format}
          onChange={(format) => form.changeLayout({ format })}
        />
        <LabelPanel form={form} />
        <EstimatesSection form={form} foodId={foodId} />
        <AboutSection form={form} />
        {!isNew && <DeleteFoodButton kind="ownFoods" id={id} />}
      </ScrollColumn>
      <FooterBar>
        <ErrorText message={form.saveError} />
        <ActionButton label="Save" isBusy={form.isSaving} onPress={form.submitForm} />
      </FooterBar>
      {form.energyRequest && (
        <ConfirmDialog
          title="Is the energy right?"
          message={form.reading.energyQuery ?? ''}
          confirmLabel="Save as typed"
          cancelLabel="Check it"
          {...form.energyRequest}
        />
      )}
      <LeaveGuard noun="food" hasUnsavedChanges={form.isDirty} />
    </ScreenFrame>
  );
}
