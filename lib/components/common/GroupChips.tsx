import { memo, useState, type ReactNode } from 'react';

import { FOOD_GROUP_LABELS, FOOD_GROUPS, type FoodGroup } from '@/lib/nutrition/food';

import { ToggleChip } from '../ui/ToggleChip';
import { toggleItem } from '../ui/toggleItem';

interface Props {
  groups: readonly FoodGroup[];
  onChange: (changes: { groups: FoodGroup[] }) => void;
}

export const GroupChips = memo(function GroupChips({ groups, onChange }: Props): ReactNode {
  // Groups selected elsewhere, as by a link, come first so that they show. A tap moves no chip.
  const [lastTap, setLastTap] = useState<{
    selections: (readonly FoodGroup[])[];
    order: FoodGroup[];
  }>();
  const order = lastTap?.selections.includes(groups)
    ? lastTap.order
    : [...new Set([...groups, ...FOOD_GROUPS])];

  function toggleGroup(group: FoodGroup): void {
    const nextGroups = toggleItem(groups, group);
    setLastTap({ selections: [groups, nextGroups], order });
    onChange({ groups: nextGroups });
  }

  return order.map((group) => (
    <ToggleChip
      key={group}
      text={FOOD_GROUP_LABELS[group]}
      isSelected={groups.includes(group)}
      onPress={() => toggleGroup(group)}
    />
  ));
});
