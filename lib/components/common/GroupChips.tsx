import { memo, useState, type ReactNode } from 'react';

import { FOOD_GROUP_LABELS, FOOD_GROUPS, type FoodGroup } from '@/lib/nutrition/food';

import { ToggleChip } from '../ui/ToggleChip';
import { toggleItem } from '../ui/toggleItem';

interface Props {
  groups: readonly FoodGroup[];
  onChange: (changes: { groups: FoodGroup[] }) => void;
}

export const GroupChips = memo(function GroupChips({ groups, onChange }: Props): ReactNode {
  // Groups that are on at the start come first, where they are visible. A tap moves no chip.
  const [orderedGroups] = useState(() => [...new Set([...groups, ...FOOD_GROUPS])]);
  return orderedGroups.map((group) => (
    <ToggleChip
      key={group}
      text={FOOD_GROUP_LABELS[group]}
      isSelected={groups.includes(group)}
      onPress={() => onChange({ groups: toggleItem(groups, group) })}
    />
  ));
});
