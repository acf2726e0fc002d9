import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeColumns } from '@/lib/nutrition/detail/describeTable';
import type { NutrientTable } from '@/lib/nutrition/detail/nutrientTable';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { AminoAcidChart } from './AminoAcidChart';
import { Caption } from '../ui/Caption';

/** What follows the table: the protein's quality, and how to read the columns. */
export function TableNotes({ table }: { table: NutrientTable }): ReactNode {
  return (
    <View style={layoutStyles.stack}>
      <AminoAcidChart food={table.food} />
      <Caption>
        {`${describeColumns(table)} The source files this food under ${table.food.category}.`}
      </Caption>
    </View>
  );
}
