import { memo, type ReactNode } from 'react';

import { FOOD_GROUP_LABELS, FOOD_GROUPS, type FoodGroup } from '@/lib/nutrition/food';

import { ToggleChip } from '../ui/ToggleChip';
import { toggleItem } from '../ui/toggleItem';

interface Props {
  groups: readonly FoodGroup[];
  onChange: (changes: { groups: FoodGroup[] }) => void;
}

export const GroupChips = memo(function GroupChips({ groups, onChange }: Props): ReactNode {
  return FOOD_GROUPS.map((group) => (
    <ToggleChip
      key={group}
      text={FOOD_GROUP_LABELS[group]}
      isSelected={groups.includes(group)}
      onPress={() => onChange({ groups: toggleItem(groups, group) })}
    />
  ));
});
