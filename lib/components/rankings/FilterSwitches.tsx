import type { ReactNode } from 'react';

import type { RankingControls } from '@/lib/nutrition/ranking/rankingView';

import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

const SWITCHES = [
  {
    field: 'groupVariants',
    label: 'One row for each food',
    detail: 'In its usual form, with the other forms a tap away',
  },
  {
    field: 'basicOnly',
    label: 'No dishes or snacks',
    detail: 'Nor sweets, sauces, oils or soft drinks',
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
  filters: RankingControls;
  onChange: (changes: Partial<RankingControls>) => void;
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
