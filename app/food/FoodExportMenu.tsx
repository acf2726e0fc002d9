import type { ReactNode } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { createFoodDataRequest } from '@/lib/export/data/createFoodDataRequest';
import { listCautionColumns } from '@/lib/export/data/listCautionColumns';
import { createFoodHandoutContent } from '@/lib/export/handouts/foodHandout';
import { describePortion } from '@/lib/nutrition/basis';
import type { NutrientTable } from '@/lib/nutrition/detail/nutrientTable';

import { ExportMenu, type ExportOptions } from '../sheets/export/ExportMenu';

interface Props {
  table: NutrientTable;
  onClose: () => void;
}

export function FoodExportMenu({ table, onClose }: Props): ReactNode {
  const { nutrients } = useCatalog();
  const { food, portion } = table;
  const options: ExportOptions = {
    description: `${food.title}, ${describePortion(portion)}.`,
    dataRequest: {
      ...createFoodDataRequest(food, portion, nutrients),
      extraColumns: listCautionColumns(table.person, () => table.marks),
    },
    createHandoutContent: () => createFoodHandoutContent(table),
  };
  return <ExportMenu options={options} onClose={onClose} />;
}
