import type { ReactNode } from 'react';

import {
  COMPARE_BASES,
  getCompareBasisLabel,
  type CompareBasis,
} from '@/lib/nutrition/compare/compareBasis';
import type { EnergyUnit } from '@/lib/nutrition/units';

import { SegmentedControl } from '../ui/SegmentedControl';

interface Props {
  value: CompareBasis;
  energyUnit: EnergyUnit;
  onChange: (basis: CompareBasis) => void;
  bases?: readonly CompareBasis[];
  testIdPrefix?: string;
}

export function CompareBasisToggle({
  energyUnit,
  bases = COMPARE_BASES,
  testIdPrefix = 'basis',
  ...controlProps
}: Props): ReactNode {
  const segments = bases.map((basis) => ({
    value: basis,
    text: getCompareBasisLabel(basis, energyUnit),
    testID: `${testIdPrefix}-${basis}`,
  }));
  return <SegmentedControl label="Basis" segments={segments} {...controlProps} />;
}
