import type { ReactNode } from 'react';

import { ValueDetails } from '@/lib/components/food/ValueDetails';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import type { NutrientTable, NutrientTableRow } from '@/lib/nutrition/detail/nutrientTable';
import { createNutrientView } from '@/lib/state/rankingStore';

import { useAppNavigation } from '../navigation/useAppNavigation';

interface Props {
  table: NutrientTable;
  row: NutrientTableRow;
  onClose: () => void;
}

export function ValueSheet({ table, row, onClose }: Props): ReactNode {
  const { pushRanking } = useAppNavigation();
  const { food, person } = table;
  return (
    <BottomSheet
      title={row.nutrient.name}
      onClose={onClose}
      footer={
        <ActionButton
          label="Rank by this nutrient"
          icon="podium-outline"
          onPress={() =>
            pushRanking(
              { ...createNutrientView(row.nutrient.id), stageId: person.stageId },
              food.id
            )
          }
        />
      }
    >
      <ValueDetails table={table} row={row} />
    </BottomSheet>
  );
}
