import { useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useSetting } from '@/hooks/useSetting';
import { BasisToggle } from '@/lib/components/common/BasisToggle';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { SegmentedControl } from '@/lib/components/ui/SegmentedControl';
import { TextField } from '@/lib/components/ui/TextField';
import { BASES, describeBasisOfUnit, getAllowedBasis, type Basis } from '@/lib/nutrition/basis';
import { getNutrient } from '@/lib/nutrition/nutrientNames';
import { getDisplayUnit } from '@/lib/nutrition/quantity';
import { formatLimitAmount, parseLimitAmount, type Limit } from '@/lib/nutrition/ranking/limit';

import { NutrientSelect } from '../sheets/NutrientSelect';

const BOUND_SEGMENTS = [
  { value: 'max', text: 'At most' },
  { value: 'min', text: 'At least' },
] as const;

interface Props {
  /** Undefined for a new limit. */
  limit: Limit | undefined;
  defaultBasis: Basis;
  onSave: (limit: Limit) => void;
  onClose: () => void;
}

export function LimitSheet({ limit, defaultBasis, onSave, onClose }: Props): ReactNode {
  const { nutrients } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const [nutrientId, setNutrientId] = useState(limit?.nutrientId ?? 'sodium');
  const [bound, setBound] = useState(limit?.bound ?? 'max');
  const [selectedBasis, setSelectedBasis] = useState(limit?.basis ?? defaultBasis);

  const nutrient = getNutrient(nutrients, nutrientId);
  const basis = getAllowedBasis(nutrientId, selectedBasis);
  const unit = getDisplayUnit(nutrient.unit, basis, energyUnit);
  const [amountText, setAmountText] = useState(limit ? formatLimitAmount(limit.amount, unit) : '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const amount = parseLimitAmount(amountText, unit);

  function submitLimit(): void {
    setIsSubmitted(true);
    if (amount.value !== undefined) onSave({ nutrientId, bound, basis, amount: amount.value });
  }

  return (
    <BottomSheet
      title={limit ? 'Edit limit' : 'New limit'}
      onClose={onClose}
      footer={<ActionButton label="Set limit" onPress={submitLimit} />}
    >
      <NutrientSelect nutrient={nutrient} onChange={setNutrientId} />
      <SegmentedControl
        label="Condition"
        segments={BOUND_SEGMENTS}
        value={bound}
        onChange={setBound}
      />
      <TextField
        label="Amount"
        unit={unit}
        inputMode="decimal"
        placeholder={describeBasisOfUnit(basis, unit, energyUnit)}
        value={amountText}
        error={isSubmitted ? amount.error : null}
        onChangeText={setAmountText}
        onSubmitEditing={submitLimit}
      />
      <BasisToggle
        label="Basis of the limit"
        testIdPrefix="limit-basis"
        bases={BASES}
        value={basis}
        nutrientId={nutrientId}
        energyUnit={energyUnit}
        onChange={setSelectedBasis}
      />
    </BottomSheet>
  );
}
