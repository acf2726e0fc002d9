import type { ReactNode } from 'react';

import { useScreenAction } from '@/hooks/useAsyncAction';
import { useOwnFood } from '@/hooks/useOwnFood';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import type { Food } from '@/lib/nutrition/food';
import { formatNumber } from '@/lib/nutrition/numbers';
import { estimateWater } from '@/lib/nutrition/own/readOwnValue';
import { saveOwnFood } from '@/lib/state/ownFoodActions';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';

/** Shown only for a food of the user's that lacks water and has what an estimate needs. */
export function WaterEstimateOffer({ food }: { food: Food }): ReactNode {
  const record = useOwnFood(food);
  const runAction = useScreenAction(describeWriteFailure);
  const waterG = record && food.moistureG === null ? estimateWater(record) : null;
  if (!record || waterG === null) return null;
  return (
    <RowGroup>
      <ListRow
        icon="water-outline"
        title="Estimate water by difference"
        detail={`About ${formatNumber(waterG)}%, which gives dry-matter values.`}
        onPress={() =>
          runAction(() => saveOwnFood(record.id, { ...record, isWaterEstimated: true }))
        }
      />
    </RowGroup>
  );
}
