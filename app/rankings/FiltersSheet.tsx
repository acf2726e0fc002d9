import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import type { RankingState } from '@/hooks/useRanking';
import { GroupChips } from '@/lib/components/common/GroupChips';
import { TableChips } from '@/lib/components/common/TableChips';
import { CategoryFilter } from '@/lib/components/rankings/CategoryFilter';
import { FilterSwitches } from '@/lib/components/rankings/FilterSwitches';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { Section } from '@/lib/components/ui/Section';
import { TextField } from '@/lib/components/ui/TextField';
import { formatCount } from '@/lib/nutrition/numbers';
import { MAX_WORDS_LENGTH } from '@/lib/nutrition/ranking/nameFilter';
import { NO_FILTERS } from '@/lib/nutrition/ranking/rankingView';
import { updateRankingView } from '@/lib/state/rankingStore';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { LimitsSection } from './LimitsSection';

const WORD_FIELDS = [
  { field: 'requiredWords', label: 'With these words', placeholder: 'lentils, black beans' },
  { field: 'excludedWords', label: 'Without these words', placeholder: 'canned, dried' },
] as const;

interface Props {
  state: RankingState;
  onClose: () => void;
}

export function FiltersSheet({ state: { view, result }, onClose }: Props): ReactNode {
  const { tables, tableNamesByCategory } = useCatalog();
  const footer = (
    <ButtonRow>
      <ActionButton
        emphasis="outlined"
        label="Clear all"
        onPress={() => updateRankingView(NO_FILTERS)}
      />
      <ActionButton
        label={
          result ? `Show ${formatCount(result.ranking.foodIndexes.length, 'food')}` : 'Show foods'
        }
        onPress={onClose}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet title="Filters" onClose={onClose} footer={footer}>
      <FilterSwitches filters={view} onChange={updateRankingView} />
      <LimitsSection view={view} />
      {tables.length > 1 && (
        <Section title="Food table">
          <View style={layoutStyles.wrap}>
            <TableChips tables={tables} tableIds={view.tableIds} onChange={updateRankingView} />
          </View>
        </Section>
      )}
      <Section title="Food groups">
        <View style={layoutStyles.wrap}>
          <GroupChips groups={view.groups} onChange={updateRankingView} />
        </View>
        <CategoryFilter
          tableNamesByCategory={tableNamesByCategory}
          showsTableNames={tables.length > 1}
          categories={view.categories}
          onChange={updateRankingView}
        />
      </Section>
      <Section title="Words in the name">
        {WORD_FIELDS.map(({ field, ...fieldProps }) => (
          <TextField
            key={field}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_WORDS_LENGTH}
            value={view[field]}
            onChangeText={(text) => updateRankingView({ [field]: text })}
            {...fieldProps}
          />
        ))}
      </Section>
    </BottomSheet>
  );
}
