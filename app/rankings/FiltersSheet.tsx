import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useRanking } from '@/hooks/useRanking';
import { useWordFilterDraft } from '@/hooks/useWordFilterDraft';
import { Notice } from '@/lib/components/common/Notice';
import { TableChips } from '@/lib/components/common/TableChips';
import { DietaryFields } from '@/lib/components/person/DietaryFields';
import { CategoryFilter } from '@/lib/components/rankings/CategoryFilter';
import { FilterSwitches } from '@/lib/components/rankings/FilterSwitches';
import { WordFilterFields } from '@/lib/components/rankings/WordFilterFields';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { Section } from '@/lib/components/ui/Section';
import { formatCount } from '@/lib/nutrition/numbers';
import { uncapitalizeName } from '@/lib/nutrition/nutrientNames';
import { describeExclusions } from '@/lib/nutrition/person/diets';
import type { RankingView } from '@/lib/nutrition/ranking/rankingView';
import { expandTableIds } from '@/lib/nutrition/ranking/selectByAttributes';
import type { ViewUpdate } from '@/lib/nutrition/ranking/viewChanges';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { clearFilters } from './clearFilters';
import { LimitsSection } from './LimitsSection';

interface Props {
  view: RankingView;
  onChange: (update: ViewUpdate) => void;
  onClose: () => void;
}

export function FiltersSheet({ view, onChange, onClose }: Props): ReactNode {
  const { tables, tableOptions, getTableNamesByCategory } = useCatalog();
  const draft = useWordFilterDraft(view, onChange);
  const { query, result } = useRanking(draft.previewView);
  const { person } = query.context;

  function closeSheet(): void {
    draft.commitWords();
    onClose();
  }

  function handleClear(): void {
    draft.discardWords();
    clearFilters({ ...view, ...draft.words }, onChange);
  }

  const footer = (
    <ButtonRow>
      <ActionButton emphasis="outlined" label="Clear all" onPress={handleClear} />
      <ActionButton
        label={result ? `Show ${formatCount(result.ranking.rowCount, 'food')}` : 'Show foods'}
        onPress={closeSheet}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet title="Filters" onClose={closeSheet} footer={footer}>
      <LimitsSection query={query} onChange={onChange} />
      <Section title="Foods">
        <FilterSwitches filters={view} onChange={onChange} />
      </Section>
      {person.excludedIngredients.length > 0 && (
        <Notice
          text={`Always on for this person: ${uncapitalizeName(describeExclusions(person.excludedIngredients))}.`}
        />
      )}
      <DietaryFields
        diet={view.diet}
        excludedIngredients={view.excludedIngredients}
        onChangeDiet={(diet) => onChange({ diet })}
        onChangeIngredients={(excludedIngredients) => onChange({ excludedIngredients })}
      />
      <WordFilterFields
        words={draft.words}
        onChange={draft.editWords}
        onSubmit={draft.commitWords}
      />
      <Section title="Sources">
        {tableOptions.length > 1 && (
          <View style={layoutStyles.wrap}>
            <TableChips
              tables={tableOptions}
              tableIds={expandTableIds(view.tableIds, query.context.homeTables.tableIds)}
              onChange={onChange}
            />
          </View>
        )}
        <CategoryFilter
          tableNamesByCategory={getTableNamesByCategory()}
          showsTableNames={tables.length > 1}
          categories={view.categories}
          onChange={onChange}
        />
      </Section>
    </BottomSheet>
  );
}
