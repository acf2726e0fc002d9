import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BASES } from '@/lib/nutrition/basis';
import { describeSubjectBasis, type RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';
import type { RankingView } from '@/lib/nutrition/ranking/rankingView';
import type { EnergyUnit } from '@/lib/nutrition/units';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { gradients } from '@/lib/theme/themes';
import { radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { BasisToggle } from '../common/BasisToggle';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { SelectButton } from '../ui/SelectButton';
import { TextButton } from '../ui/TextButton';

interface Props {
  view: RankingView;
  subject: RankingSubject;
  filterCount: number;
  energyUnit: EnergyUnit;
  onChange: (changes: Partial<RankingView>) => void;
  onOpenSheet: (sheet: 'target' | 'filters' | 'about-score') => void;
}

export const RankingControls = memo(function RankingControls({
  view,
  subject,
  filterCount,
  energyUnit,
  onChange,
  onOpenSheet,
}: Props): ReactNode {
  const { isSingleColumn } = useLayout();
  const isDescending = view.order === 'desc';
  return (
    <View style={layoutStyles.tightStack}>
      <View style={[layoutStyles.row, isSingleColumn && styles.wrapped]}>
        <View style={isSingleColumn ? styles.fullWidth : layoutStyles.fill}>
          <SelectButton
            text={subject.name}
            label={`Rank by ${subject.name}`}
            onPress={() => onOpenSheet('target')}
          />
        </View>
        <IconButton
          isOutlined
          icon={isDescending ? 'arrow-down' : 'arrow-up'}
          caption={isDescending ? 'Highest' : 'Lowest'}
          label={`Sort order: ${isDescending ? 'highest' : 'lowest'} first`}
          onPress={() => onChange({ order: isDescending ? 'asc' : 'desc' })}
        />
        <View>
          <IconButton
            isOutlined
            icon="options-outline"
            caption="Filters"
            label={filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'}
            onPress={() => onOpenSheet('filters')}
          />
          {filterCount > 0 && (
            <View aria-hidden style={styles.badge}>
              <AppText variant="tiny" tone="onAccent">
                {filterCount}
              </AppText>
            </View>
          )}
        </View>
      </View>
      {subject.kind === 'score' ? (
        <View style={[layoutStyles.spread, styles.fixedBasis]}>
          <AppText tone="muted" style={layoutStyles.shrink}>
            Always {describeSubjectBasis(subject, view.basis, energyUnit)}
          </AppText>
          <TextButton
            text="About this score"
            icon="information-circle-outline"
            onPress={() => onOpenSheet('about-score')}
          />
        </View>
      ) : (
        <BasisToggle
          bases={BASES}
          value={view.basis}
          energyUnit={energyUnit}
          nutrientId={subject.kind === 'nutrient' ? subject.id : undefined}
          onChange={(basis) => onChange({ basis })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  wrapped: { flexWrap: 'wrap' },
  fullWidth: { width: '100%' },
  fixedBasis: { paddingHorizontal: spacing.xs },
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: gradients.primaryFill[1],
    pointerEvents: 'none',
  },
});
