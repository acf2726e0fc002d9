import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BASES, getBasisLabel, type Basis } from '@/lib/nutrition/basis';
import type { RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';
import type { EnergyUnit } from '@/lib/nutrition/units';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface TabProps {
  basis: Basis;
  label: string;
  isSelected: boolean;
  disabled: boolean;
  onSelect: (basis: Basis) => void;
}

function BasisTab({ basis, label, isSelected, disabled, onSelect }: TabProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      disabled={disabled}
      testID={`basis-${basis}`}
      onPress={() => onSelect(basis)}
      style={styles.tab}
    >
      <AppText
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        tone={isSelected ? 'strong' : 'muted'}
        style={styles.text}
      >
        {label}
      </AppText>
      {isSelected && <View style={styles.indicator} />}
    </Touchable>
  );
}

interface Props {
  subject: RankingSubject;
  /** The tabs to show, including any that the subject disables. */
  bases?: readonly Basis[];
  energyUnit: EnergyUnit;
  onChange: (basis: Basis) => void;
}

export function BasisTabs({ subject, bases = BASES, energyUnit, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { isSingleColumn } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label="Basis"
      style={[styles.row, isSingleColumn && styles.wrapped]}
    >
      {bases.map((basis) => (
        <BasisTab
          key={basis}
          basis={basis}
          label={getBasisLabel(basis, energyUnit)}
          isSelected={basis === subject.basis}
          disabled={!subject.bases.includes(basis)}
          onSelect={onChange}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row' },
  wrapped: { flexWrap: 'wrap' },
  tab: { flexGrow: 1, flexShrink: 1, minWidth: 56, paddingHorizontal: spacing.xs },
  text: { textAlign: 'center' },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: theme.accentFill,
  },
}));
