import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useColumnPreload } from '@/hooks/useColumnPreload';
import { usePickerItems, type PickerItem } from '@/hooks/usePickerItems';
import { PickerRow } from '@/lib/components/common/PickerRow';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ChipRow } from '@/lib/components/ui/ChipRow';
import { SearchField } from '@/lib/components/ui/SearchField';
import { Section } from '@/lib/components/ui/Section';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { ToggleChip } from '@/lib/components/ui/ToggleChip';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import type { CategorySection } from '@/lib/nutrition/groupByCategory';
import type { TargetOption } from '@/lib/nutrition/ranking/targetOptions';
import { layoutStyles } from '@/lib/theme/layoutStyles';

const NO_ITEMS: PickerItem<TargetOption>[] = [];

interface Props {
  title: string;
  sections: readonly CategorySection<TargetOption>[];
  selectedId?: string;
  /** Options that are already in use, and cannot be chosen again. */
  disabledIds?: readonly string[];
  /** Replaces the full list while there is no query and no section is selected. */
  renderOverview?: (openSection: (title: string) => void) => ReactNode;
  onSelect: (option: TargetOption) => void;
  onClose: () => void;
}

/** A searchable sheet of nutrients or other targets. */
export function OptionPicker({
  title,
  sections,
  selectedId,
  disabledIds = [],
  renderOverview,
  onSelect,
  onClose,
}: Props): ReactNode {
  const [query, setQuery] = useState('');
  const [sectionTitle, setSectionTitle] = useState<string | null>(null);
  const items = usePickerItems(sections, query, sectionTitle);
  // Without a query, the first item is a heading.
  const bestMatch = items[0] && 'option' in items[0] ? items[0].option.target : null;
  useColumnPreload(bestMatch?.kind === 'nutrient' ? bestMatch.id : undefined);
  const overview =
    query.trim() === '' && sectionTitle === null && renderOverview?.(setSectionTitle);

  function renderItem(item: PickerItem<TargetOption>): ReactNode {
    if ('heading' in item) return <Section title={item.heading} />;
    const { id, name, detail, countText } = item.option;
    const isDisabled = disabledIds.includes(id);
    return (
      <PickerRow
        title={name}
        titleSegments={item.nameSegments}
        detail={detail}
        value={isDisabled ? 'Added' : countText}
        isSelected={id === selectedId}
        disabled={isDisabled}
        testID={`target-${id}`}
        onPress={() => onSelect(item.option)}
      />
    );
  }

  return (
    <BottomSheet title={title} hasOwnList onClose={onClose}>
      <View style={[layoutStyles.column, layoutStyles.tightStack]}>
        <SearchField
          label="Search nutrients"
          placeholder="Iron, B12, leucine…"
          value={query}
          onChangeText={(text) => {
            setQuery(text);
            setSectionTitle(null);
          }}
        />
        <ChipRow>
          {sections.map((section) => (
            <ToggleChip
              key={section.title}
              text={section.title}
              isSelected={section.title === sectionTitle}
              onPress={() => {
                setQuery('');
                setSectionTitle(section.title === sectionTitle ? null : section.title);
              }}
            />
          ))}
        </ChipRow>
      </View>
      <VirtualList
        items={overview ? NO_ITEMS : items}
        renderItem={renderItem}
        getItemType={(item) => ('heading' in item ? 'heading' : 'option')}
        scrollResetKey={items}
        header={
          overview ||
          (items.length === 0 && (
            <StatusMessage
              icon="search-outline"
              title="No nutrients found"
              message="Try another name. The installed food data may not have this one."
            />
          ))
        }
      />
    </BottomSheet>
  );
}
