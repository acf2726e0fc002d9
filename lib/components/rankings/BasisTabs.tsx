import type { ReactNode } from 'react';

import { BASES, getBasisLabel, type Basis } from '@/lib/nutrition/basis';
import type { RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';
import type { EnergyUnit } from '@/lib/nutrition/units';

import { UnderlineTabs } from '../ui/UnderlineTabs';

interface Props {
  subject: RankingSubject;
  /** The tabs to show, including any that the subject disables. */
  bases?: readonly Basis[];
  energyUnit: EnergyUnit;
  onChange: (basis: Basis) => void;
}

export function BasisTabs({ subject, bases = BASES, energyUnit, onChange }: Props): ReactNode {
  const tabs = bases.map((basis) => ({
    value: basis,
    text: getBasisLabel(basis, energyUnit),
    testID: `basis-${basis}`,
    disabled: !subject.bases.includes(basis),
  }));
  return <UnderlineTabs label="Basis" tabs={tabs} value={subject.basis} onChange={onChange} />;
}
