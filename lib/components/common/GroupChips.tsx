import { memo, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { FOOD_GROUP_LABELS, FOOD_GROUPS, type FoodGroup } from '@/lib/nutrition/food';
import { toggleItem } from '@/lib/nutrition/toggleItem';

import { ToggleChip } from '../ui/ToggleChip';
import { useMountedChipCount } from '../ui/useMountedChipCount';

interface ChipProps {
  group: FoodGroup;
  isSelected: boolean;
  onToggle: (group: FoodGroup) => void;
}

const GroupChip = memo(function GroupChip({ group, isSelected, onToggle }: ChipProps): ReactNode {
  return (
    <ToggleChip
      text={FOOD_GROUP_LABELS[group]}
      isSelected={isSelected}
      onPress={() => onToggle(group)}
    />
  );
});

interface Props {
  groups: readonly FoodGroup[];
  /** A lower bound on the width of the row's earlier controls. */
  leadingWidth?: number;
  onChange: (changes: { groups: FoodGroup[] }) => void;
}

export const GroupChips = memo(function GroupChips({
  groups,
  leadingWidth,
  onChange,
}: Props): ReactNode {
  const mountedCount = useMountedChipCount(FOOD_GROUPS.length, leadingWidth);
  // Groups selected elsewhere, as by a link, come first so that they show. A tap moves no chip.
  const [lastTap, setLastTap] = useState<{
    selections: (readonly FoodGroup[])[];
    order: FoodGroup[];
  }>();
  const order = lastTap?.selections.includes(groups)
    ? lastTap.order
    : [...new Set([...groups, ...FOOD_GROUPS])];

  // Its identity is stable, so that a tap renders only its own chip.
  const toggleGroup = useLatestCallback((group: FoodGroup) => {
    const nextGroups = toggleItem(groups, group);
    setLastTap({ selections: [groups, nextGroups], order });
    onChange({ groups: nextGroups });
  });

  return order
    .slice(0, mountedCount)
    .map((group) => (
      <GroupChip
        key={group}
        group={group}
        isSelected={groups.includes(group)}
        onToggle={toggleGroup}
      />
    ));
});
