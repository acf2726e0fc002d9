import { memo, type ReactNode } from 'react';

import type { ActiveFilter } from '@/lib/nutrition/ranking/activeFilters';
import {
  getBestPickChanges,
  hasBestPicks,
  type RankingView,
} from '@/lib/nutrition/ranking/rankingView';
import { findPreset } from '@/lib/nutrition/scores/presets';

import { GroupChips } from '../common/GroupChips';
import { ChipRow } from '../ui/ChipRow';
import { ToggleChip } from '../ui/ToggleChip';

interface Props {
  view: RankingView;
  activeFilters: readonly ActiveFilter[];
  onChange: (changes: Partial<RankingView>) => void;
}

export const RankingChips = memo(function RankingChips({
  view,
  activeFilters,
  onChange,
}: Props): ReactNode {
  const preset = findPreset(view.target.id);
  const isBestPicks = preset !== undefined && hasBestPicks(view, preset);
  const removableFilters = activeFilters.filter(
    ({ field }) => field !== 'everydayOnly' && field !== 'groups'
  );
  return (
    <ChipRow>
      {preset && (
        <ToggleChip
          text="Best picks"
          icon={isBestPicks ? 'checkmark' : 'sparkles'}
          isSelected={isBestPicks}
          onPress={() => onChange(getBestPickChanges(view, preset, !isBestPicks))}
        />
      )}
      <ToggleChip
        text="Everyday foods"
        icon={view.everydayOnly ? 'checkmark' : 'basket-outline'}
        isSelected={view.everydayOnly}
        onPress={() => onChange({ everydayOnly: !view.everydayOnly })}
      />
      {removableFilters.map(({ label, removal }) => (
        <ToggleChip
          key={label}
          role="button"
          text={label}
          label={`Remove filter: ${label}`}
          icon="close"
          isSelected
          onPress={() => onChange(removal)}
        />
      ))}
      <GroupChips groups={view.groups} onChange={onChange} />
    </ChipRow>
  );
});
