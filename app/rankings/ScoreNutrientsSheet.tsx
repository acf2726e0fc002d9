import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { Caption } from '@/lib/components/ui/Caption';
import { Section } from '@/lib/components/ui/Section';
import { ToggleChip } from '@/lib/components/ui/ToggleChip';
import { groupByCategory } from '@/lib/nutrition/groupByCategory';
import { getShortName } from '@/lib/nutrition/nutrientNames';
import { listGoalNutrients } from '@/lib/nutrition/person/personalScore';
import type { RankingQuery } from '@/lib/nutrition/ranking/rankingQuery';
import { createPersonalTarget } from '@/lib/nutrition/ranking/rankingTarget';
import type { ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import { toggleItem } from '@/lib/nutrition/toggleItem';
import { layoutStyles } from '@/lib/theme/layoutStyles';

interface Props {
  query: RankingQuery;
  onChange: (update: ViewUpdate) => void;
  onClose: () => void;
}

/** Narrows "Best for you" to some of the person's goals. */
export function ScoreNutrientsSheet({
  query: { subject, context },
  onChange,
  onClose,
}: Props): ReactNode {
  const selectedIds = subject.selectedNutrientIds ?? [];
  const goals = listGoalNutrients(context.person.targets, context.nutrients);
  // A selection that was made for another person stays listed, so that it can be removed.
  const nutrients = context.nutrients.filter(
    (nutrient) => goals.includes(nutrient) || selectedIds.includes(nutrient.id)
  );

  // A whole view as the update keeps the controls that a new target would reset.
  const selectNutrients = (nutrientIds: string[]): void =>
    onChange((view) => ({ ...view, target: createPersonalTarget(nutrientIds) }));

  const footer = (
    <ButtonRow>
      <ActionButton
        emphasis="outlined"
        label="Use all"
        disabled={selectedIds.length === 0}
        onPress={() => selectNutrients([])}
      />
      <ActionButton label="Done" onPress={onClose} />
    </ButtonRow>
  );
  return (
    <BottomSheet title="Nutrients that count" footer={footer} onClose={onClose}>
      <Caption variant="body">
        Pick the ones that you care about, or none to count them all. Your limits always count.
      </Caption>
      {groupByCategory(nutrients, (nutrient) => nutrient).map(({ title, items }) => (
        <Section key={title} title={title}>
          <View style={layoutStyles.wrap}>
            {items.map((nutrient) => (
              <ToggleChip
                key={nutrient.id}
                text={getShortName(nutrient)}
                isSelected={selectedIds.includes(nutrient.id)}
                onPress={() => selectNutrients(toggleItem(selectedIds, nutrient.id))}
              />
            ))}
          </View>
        </Section>
      ))}
    </BottomSheet>
  );
}
