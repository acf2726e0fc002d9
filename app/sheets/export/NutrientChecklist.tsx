import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { usePickerItems, type PickerItem } from '@/hooks/usePickerItems';
import { CheckboxRow } from '@/lib/components/common/CheckboxRow';
import { AppText } from '@/lib/components/ui/AppText';
import { SearchField } from '@/lib/components/ui/SearchField';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { TextButton } from '@/lib/components/ui/TextButton';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import { groupByCategory } from '@/lib/nutrition/groupByCategory';
import type { Nutrient } from '@/lib/nutrition/nutrient';
import { layoutStyles } from '@/lib/theme/layoutStyles';

interface Props {
  selectedIds: ReadonlySet<string>;
  /** Scrolls with the list, above the search field. */
  header: ReactNode;
  onChange: (selectedIds: ReadonlySet<string>) => void;
}

export function NutrientChecklist({ selectedIds, header, onChange }: Props): ReactNode {
  const { nutrients } = useCatalog();
  const [query, setQuery] = useState('');
  const sections = useMemo(() => groupByCategory(nutrients, (nutrient) => nutrient), [nutrients]);
  const items = usePickerItems(sections, query, null);

  function toggleNutrients(toggled: readonly Nutrient[]): void {
    const ids = toggled.map(({ id }) => id);
    const isSelected = ids.every((id) => selectedIds.has(id));
    const otherIds = [...selectedIds].filter((id) => !ids.includes(id));
    onChange(new Set(isSelected ? otherIds : [...otherIds, ...ids]));
  }

  function renderHeading(title: string): ReactNode {
    const sectionNutrients = sections.find((section) => section.title === title)?.items ?? [];
    const text = sectionNutrients.every(({ id }) => selectedIds.has(id))
      ? 'Untick all'
      : 'Tick all';
    return (
      <View style={layoutStyles.spread}>
        <AppText variant="label" tone="muted" headingLevel={2}>
          {title}
        </AppText>
        <TextButton
          text={text}
          label={`${text} ${title.toLowerCase()}`}
          onPress={() => toggleNutrients(sectionNutrients)}
        />
      </View>
    );
  }

  function renderItem(item: PickerItem<Nutrient>): ReactNode {
    if ('heading' in item) return renderHeading(item.heading);
    const { id, name } = item.option;
    return (
      <CheckboxRow
        title={name}
        isChecked={selectedIds.has(id)}
        onPress={() => toggleNutrients([item.option])}
      />
    );
  }

  return (
    <VirtualList
      items={items}
      renderItem={renderItem}
      getItemType={(item) => ('heading' in item ? 'heading' : 'nutrient')}
      header={
        <View style={layoutStyles.tightStack}>
          {header}
          <SearchField
            label="Search nutrients"
            placeholder="Iron, B12, leucine…"
            value={query}
            onChangeText={setQuery}
          />
          {items.length === 0 && (
            <StatusMessage
              icon="search-outline"
              title="No nutrients found"
              message="Try another name."
            />
          )}
        </View>
      }
    />
  );
}
