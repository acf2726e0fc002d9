import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { ChipRow } from '@/lib/components/ui/ChipRow';
import { SegmentedControl } from '@/lib/components/ui/SegmentedControl';
import { ToggleChip } from '@/lib/components/ui/ToggleChip';
import { COMMON_SWAP_GOALS, type SwapGoal } from '@/lib/nutrition/detail/swapGoals';
import { getNutrient } from '@/lib/nutrition/nutrientNames';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useLayout } from '@/lib/theme/useLayout';

import { NutrientSelect } from '../sheets/NutrientSelect';

const DIRECTION_SEGMENTS = [
  { value: 'less', text: 'Less' },
  { value: 'more', text: 'More' },
] as const;

interface Props {
  goal: SwapGoal;
  onChange: (goal: SwapGoal) => void;
}

export function SwapGoalPicker({ goal, onChange }: Props): ReactNode {
  const { nutrients } = useCatalog();
  const { isCompact } = useLayout();
  const isSelected = (other: SwapGoal): boolean =>
    other.nutrientId === goal.nutrientId && other.direction === goal.direction;
  // The opening goal is listed first, so that it is in view.
  const [shortcuts] = useState(() => [
    ...COMMON_SWAP_GOALS.filter(isSelected),
    ...COMMON_SWAP_GOALS.filter((other) => !isSelected(other)),
  ]);

  return (
    <>
      <ChipRow>
        {shortcuts.map((shortcut) => (
          <ToggleChip
            key={shortcut.text}
            role="radio"
            text={shortcut.text}
            isSelected={isSelected(shortcut)}
            onPress={() => onChange(shortcut)}
          />
        ))}
      </ChipRow>
      <View style={isCompact ? layoutStyles.tightStack : layoutStyles.row}>
        <View style={!isCompact && styles.direction}>
          <SegmentedControl
            label="Direction"
            segments={DIRECTION_SEGMENTS}
            value={goal.direction}
            onChange={(direction) => onChange({ ...goal, direction })}
          />
        </View>
        <View style={!isCompact && layoutStyles.fill}>
          <NutrientSelect
            nutrient={getNutrient(nutrients, goal.nutrientId)}
            onChange={(nutrientId) => onChange({ ...goal, nutrientId })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ direction: { width: 124 } });
