import type { ReactNode } from 'react';

import type { RankingFilters } from '@/lib/nutrition/ranking/rankingView';

import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

const SWITCHES = [
  {
    field: 'everydayOnly',
    label: 'Everyday foods',
    detail: 'No spices, powders, raw meat, baby food, brands or rarities',
  },
  {
    field: 'groupVariants',
    label: 'Group variants',
    detail: 'One row for each food, in its best-ranked form',
  },
  { field: 'plantOnly', label: 'Plant foods', detail: 'Nothing with meat, fish, dairy or egg' },
  {
    field: 'hideFortified',
    label: 'Hide fortified foods',
    detail: 'Nothing with added vitamins or minerals',
  },
  { field: 'favouritesOnly', label: 'Favourites', detail: 'Only the foods you have starred' },
] as const;

interface Props {
  filters: RankingFilters;
  onChange: (changes: Partial<RankingFilters>) => void;
}

export function FilterSwitches({ filters, onChange }: Props): ReactNode {
  return (
    <RowGroup>
      {SWITCHES.map(({ field, label, detail }) => (
        <SwitchRow
          key={field}
          label={label}
          detail={detail}
          value={filters[field]}
          onChange={(value) => onChange({ [field]: value })}
        />
      ))}
    </RowGroup>
  );
}
