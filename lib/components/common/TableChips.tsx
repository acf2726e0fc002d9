import type { ReactNode } from 'react';

import type { TableDetails } from '@/lib/nutrition/table';
import { toggleItem } from '@/lib/nutrition/toggleItem';

import { ToggleChip } from '../ui/ToggleChip';

interface Props {
  tables: readonly Pick<TableDetails, 'id' | 'shortName'>[];
  tableIds: readonly string[];
  onChange: (changes: { tableIds: string[] }) => void;
}

export function TableChips({ tables, tableIds, onChange }: Props): ReactNode {
  const offeredIds = tableIds.filter((id) => tables.some((table) => table.id === id));
  return tables.map(({ id, shortName }) => (
    <ToggleChip
      key={id}
      text={shortName}
      icon={tableIds.includes(id) ? 'checkmark' : 'library-outline'}
      isSelected={tableIds.includes(id)}
      onPress={() => onChange({ tableIds: toggleItem(offeredIds, id) })}
    />
  ));
}
