import { useState, type ReactNode } from 'react';

import { useFormAction } from '@/hooks/useAsyncAction';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { useSetting } from '@/hooks/useSetting';
import { Notice } from '@/lib/components/common/Notice';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { Caption } from '@/lib/components/ui/Caption';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { SegmentedControl } from '@/lib/components/ui/SegmentedControl';
import { TextField } from '@/lib/components/ui/TextField';
import type { DailyTarget } from '@/lib/nutrition/dailyShare';
import { formatEditableNumber } from '@/lib/nutrition/parseNumber';
import { isAlwaysCeiling } from '@/lib/nutrition/person/profile';
import {
  describeStandardValues,
  isInitiallyCeiling,
  parseTargetAmount,
  type TargetRow,
} from '@/lib/nutrition/person/targetRows';
import { createQuantity, getDisplayUnit } from '@/lib/nutrition/quantity';
import { saveCustomTarget } from '@/lib/state/profileActions';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import type { UserProfile } from '@/lib/user/records/profileKind';

interface Props {
  profile: UserProfile;
  row: TargetRow;
  onClose: () => void;
}

export function TargetSheet({ profile, row, onClose }: Props): ReactNode {
  const { nutrient, target, upperLevel } = row;
  const locale = useNumberLocale();
  const energyUnit = useSetting('energyUnit');
  const initialText = target
    ? formatEditableNumber(
        createQuantity(target.amount, nutrient, 'eaten', energyUnit).value,
        locale
      )
    : '';
  const [text, setText] = useState(initialText);
  const [isCeiling, setIsCeiling] = useState(isInitiallyCeiling(row));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { runAction, error: saveError } = useFormAction(describeWriteFailure);
  const { value: amount, error } = parseTargetAmount(text, nutrient, energyUnit, locale);
  const isDirty = text !== initialText || isCeiling !== isInitiallyCeiling(row);

  async function saveTarget(customTarget: DailyTarget | null): Promise<void> {
    await saveCustomTarget(profile, nutrient.id, customTarget);
    onClose();
  }

  function submitTarget(): void {
    setIsSubmitted(true);
    if (amount === undefined) return;
    // An unchanged target keeps following the standard when the age changes.
    if (isDirty) runAction(() => saveTarget({ amount, isCeiling }));
    else onClose();
  }

  const footer = (
    <>
      <ErrorText message={saveError} />
      <ButtonRow>
        {row.isCustom && (
          <ActionButton
            emphasis="outlined"
            label={row.standardAmount === null ? 'Remove' : 'Reset'}
            onPress={() => runAction(() => saveTarget(null))}
          />
        )}
        <ActionButton label="Save target" onPress={submitTarget} />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      title={nutrient.name}
      footer={footer}
      onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      <SegmentedControl
        label="Kind of target"
        segments={[
          { value: 'goal', text: 'Goal to reach', disabled: isAlwaysCeiling(nutrient.id) },
          { value: 'ceiling', text: 'Limit to stay under' },
        ]}
        value={isCeiling ? 'ceiling' : 'goal'}
        onChange={(kind) => setIsCeiling(kind === 'ceiling')}
      />
      <TextField
        isAmount
        selectTextOnFocus
        label="Amount a day"
        enterKeyHint="done"
        unit={getDisplayUnit(nutrient.unit, 'eaten', energyUnit)}
        value={text}
        error={isSubmitted ? error : null}
        onChangeText={setText}
        onSubmitEditing={submitTarget}
      />
      {amount !== undefined && upperLevel !== null && amount > upperLevel && (
        <Notice
          tone="caution"
          text="This is above the upper level. Check it with a doctor or dietitian."
        />
      )}
      <Caption>{describeStandardValues(row, energyUnit)}</Caption>
      {isConfirmingClose && (
        <ConfirmDialog
          title="Discard this target?"
          message="The change is not saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </BottomSheet>
  );
}
