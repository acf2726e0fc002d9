import { useState, type ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { useSetting } from '@/hooks/useSetting';
import { BasisToggle } from '@/lib/components/common/BasisToggle';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { SegmentedControl } from '@/lib/components/ui/SegmentedControl';
import { TextField } from '@/lib/components/ui/TextField';
import {
  BASES,
  describeBasisOfUnit,
  getAllowedBasis,
  listAllowedBases,
  type Basis,
} from '@/lib/nutrition/basis';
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
  const locale = useNumberLocale();
  const [nutrientId, setNutrientId] = useState(limit?.nutrientId ?? 'sodium');
  const [bound, setBound] = useState(limit?.bound ?? 'max');
  const [selectedBasis, setSelectedBasis] = useState(limit?.basis ?? defaultBasis);

  const nutrient = getNutrient(nutrients, nutrientId);
  const basis = getAllowedBasis(nutrientId, selectedBasis);
  const unit = getDisplayUnit(nutrient.unit, basis, energyUnit);
  // An amount belongs to the unit in which it was typed, so that 140 mg never becomes 140%.
  const [textsByUnit, setTextsByUnit] = useState<Partial<Record<string, string>>>(
    limit ? { [unit]: formatLimitAmount(limit.amount, unit, locale) } : {}
  );
  const amountText = textsByUnit[unit] ?? '';
  const [isSubmitted, setIsSubmitted] = useState(false);
  const amount = parseLimitAmount(amountText, unit, locale);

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
        isAmount
        placeholder={describeBasisOfUnit(basis, unit, energyUnit)}
        value={amountText}
        error={isSubmitted ? amount.error : null}
        onChangeText={(text) => setTextsByUnit({ ...textsByUnit, [unit]: text })}
        onSubmitEditing={submitLimit}
      />
      <BasisToggle
        label="Basis of the limit"
        testIdPrefix="limit-basis"
        bases={BASES}
        value={basis}
        enabledBases={listAllowedBases(nutrientId)}
        energyUnit={energyUnit}
        onChange={setSelectedBasis}
      />
    </BottomSheet>
  );
}
