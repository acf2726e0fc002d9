import { useState, type ReactNode } from 'react';

import type { LabelFormState } from '@/hooks/useLabelForm';
import { IconButton } from '@/lib/components/ui/IconButton';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { Section } from '@/lib/components/ui/Section';
import { SwitchRow } from '@/lib/components/ui/SwitchRow';
import { formatCount, formatNumber } from '@/lib/nutrition/numbers';
import { estimateWater } from '@/lib/nutrition/own/readOwnValue';

import { FoodPicker } from '../search/FoodPicker';

function describeWater(waterG: number | null): string {
  return waterG === null
    ? 'For dry-matter values. It needs the protein, fat and carbohydrate.'
    : `About ${formatNumber(waterG)}%, for dry-matter values.`;
}

export function EstimatesSection({
  form,
  foodId,
}: {
  form: LabelFormState;
  foodId: string;
}): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const { food, labelAmounts } = form.reading;
  const { similarFood } = food;

  function selectSimilarFood(similarFoodId: string | null): void {
    setIsPicking(false);
    form.updateValues({ similarFoodId });
  }

  return (
    <Section
      title="What the label leaves out"
      footnote="Estimates are marked ≈, and say where they come from."
    >
      <RowGroup>
        {similarFood ? (
          <ListRow
            title={`${formatCount(Object.keys(similarFood.estimates).filter((id) => !id.endsWith('-iu')).length, 'gap')} filled`}
            detail={`From ${similarFood.name}`}
            control={
              <IconButton
                icon="close"
                label="Remove the borrowed values"
                onPress={() => selectSimilarFood(null)}
              />
            }
            onPress={() => setIsPicking(true)}
          />
        ) : (
          <ListRow
            title="Fill the gaps from a similar food"
            detail="Borrows its vitamins and minerals, and scales its amino acids to this protein."
            endIcon="chevron-forward"
            onPress={() => setIsPicking(true)}
          />
        )}
        {!('water' in labelAmounts) && (
          <SwitchRow
            label="Estimate water by difference"
            detail={describeWater(estimateWater(food))}
            value={form.values.isWaterEstimated}
            onChange={(isWaterEstimated) => form.updateValues({ isWaterEstimated })}
          />
        )}
      </RowGroup>
      {isPicking && (
        <FoodPicker
          title="Choose a similar food"
          disabledFoodIds={[foodId]}
          onSelect={selectSimilarFood}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
