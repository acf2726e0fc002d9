import type { ReactNode } from 'react';

import { getBasisLabel, type Basis } from '@/lib/nutrition/basis';
import type { EnergyUnit } from '@/lib/nutrition/units';

import { SegmentedControl } from '../ui/SegmentedControl';

interface Props<T extends Basis> {
  bases: readonly T[];
  value: T;
  onChange: (basis: T) => void;
  energyUnit: EnergyUnit;
  /** The others are shown disabled. */
  enabledBases?: readonly Basis[];
  label?: string;
  testIdPrefix?: string;
}

export function BasisToggle<T extends Basis>({
  bases,
  energyUnit,
  enabledBases = bases,
  label = 'Basis',
  testIdPrefix = 'basis',
  ...controlProps
}: Props<T>): ReactNode {
  const segments = bases.map((basis) => ({
    value: basis,
    text: getBasisLabel(basis, energyUnit),
    disabled: !enabledBases.includes(basis),
    testID: `${testIdPrefix}-${basis}`,
  }));
  return <SegmentedControl label={label} segments={segments} {...controlProps} />;
}
