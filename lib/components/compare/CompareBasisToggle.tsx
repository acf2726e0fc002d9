import type { ReactNode } from 'react';

import {
  COMPARE_BASES,
  getCompareBasisLabel,
  type CompareBasis,
} from '@/lib/nutrition/compare/compareBasis';
import type { EnergyUnit } from '@/lib/nutrition/units';
import { createThemedStyles } from '@/lib/theme/themeContext';

import { UnderlineTabs } from '../ui/UnderlineTabs';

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
  const styles = useStyles();
  const tabs = bases.map((basis) => ({
    value: basis,
    text: getCompareBasisLabel(basis, energyUnit),
    testID: `${testIdPrefix}-${basis}`,
  }));
  return <UnderlineTabs label="Basis" tabs={tabs} style={styles.tabs} {...controlProps} />;
}

const useStyles = createThemedStyles((theme) => ({
  tabs: { borderBottomWidth: 1, borderBottomColor: theme.hairline },
}));
