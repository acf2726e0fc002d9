import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useNutrientTable } from '@/hooks/useNutrientTable';
import { usePerson } from '@/hooks/usePerson';
import { useSetting } from '@/hooks/useSetting';
import { useTableSections } from '@/hooks/useTableSections';
import { CategoryHeading } from '@/lib/components/food/CategoryHeading';
import { CompositionPanel } from '@/lib/components/food/CompositionPanel';
import { TableItemRow } from '@/lib/components/food/TableItemRow';
import { ValueDetails } from '@/lib/components/food/ValueDetails';
import { MarksNotice } from '@/lib/components/person/MarksNotice';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { Caption } from '@/lib/components/ui/Caption';
import { Section } from '@/lib/components/ui/Section';
import { describeColumns } from '@/lib/nutrition/detail/describeTable';
import { findTableRow } from '@/lib/nutrition/detail/nutrientTable';
import { formatPortionWeight } from '@/lib/nutrition/detail/portion';
import { describeYield } from '@/lib/nutrition/recipes/describeYield';
import type { ResolvedRecipe } from '@/lib/nutrition/recipes/resolveRecipe';

/** The nutrients in one serving of the recipe that is being edited. */
export const RecipeNutrients = memo(function RecipeNutrients({
  resolved,
}: {
  resolved: ResolvedRecipe;
}): ReactNode {
  const { profile } = resolved;
  const energyUnit = useSetting('energyUnit');
  const table = useNutrientTable(profile, profile.serving, usePerson());
  const { sections, portion, toggleFold } = useTableSections(table, '', false);
  const [selectedNutrientId, setSelectedNutrientId] = useState<string | null>(null);
  const selectedRow = findTableRow(table, selectedNutrientId);
  return (
    <>
      <Section title="In one serving" footnote={describeYield(resolved, energyUnit)}>
        <CompositionPanel table={table} />
      </Section>
      <MarksNotice marks={table.marks} />
      {sections.map(({ title, data }) => (
        <View key={title}>
          <CategoryHeading title={title} portionWeight={formatPortionWeight(portion)} />
          {data.map((item, index) => (
            <TableItemRow
              key={item.key}
              item={item}
              sectionTitle={title}
              isLast={index === data.length - 1}
              onSelect={setSelectedNutrientId}
              onToggleFold={toggleFold}
            />
          ))}
        </View>
      ))}
      <Caption>{describeColumns(table)}</Caption>
      {selectedRow && (
        <BottomSheet title={selectedRow.nutrient.name} onClose={() => setSelectedNutrientId(null)}>
          <ValueDetails table={table} row={selectedRow} />
        </BottomSheet>
      )}
    </>
  );
});
