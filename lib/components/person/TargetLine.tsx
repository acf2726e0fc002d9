import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/lib/nutrition/joinDetails';
import { formatTargetAmount, type TargetRow } from '@/lib/nutrition/person/targetRows';
import type { EnergyUnit } from '@/lib/nutrition/units';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { radius, spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

interface Props {
  row: TargetRow;
  energyUnit: EnergyUnit;
  onSelect: (nutrientId: string) => void;
}

export const TargetLine = memo(function TargetLine({
  row,
  energyUnit,
  onSelect,
}: Props): ReactNode {
  const { nutrient, target, isCustom, upperLevel, note } = row;
  const amountText = target ? formatTargetAmount(target.amount, nutrient, energyUnit) : 'No target';
  const detail = joinDetails([
    isCustom ? 'Set by you' : note,
    upperLevel !== null && `Upper level ${formatTargetAmount(upperLevel, nutrient, energyUnit)}`,
  ]);
  return (
    <Touchable
      label={joinDetails([
        `${nutrient.name}, ${target?.isCeiling ? 'limit ' : ''}${amountText}`,
        detail,
      ])}
      onPress={() => onSelect(nutrient.id)}
      style={[layoutStyles.spread, styles.line]}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone="strong">
          {nutrient.name}
        </AppText>
        <Caption>{detail}</Caption>
      </View>
      <View style={layoutStyles.row}>
        {target?.isCeiling && <Tag text="Limit" tone="caution" />}
        {target ? (
          <AppText variant="name" tone={isCustom ? 'accent' : 'strong'}>
            {amountText}
          </AppText>
        ) : (
          <AppText tone="muted">{amountText}</AppText>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: {
    alignContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  text: { ...layoutStyles.spreadText, flexBasis: 100 },
});
