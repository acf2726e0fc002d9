import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePickerItems, type PickerItem, type PickerOption } from '@/hooks/usePickerItems';
import { PickerRow } from '@/lib/components/common/PickerRow';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { ChipRow } from '@/lib/components/ui/ChipRow';
import { SearchField } from '@/lib/components/ui/SearchField';
import { Section } from '@/lib/components/ui/Section';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { ToggleChip } from '@/lib/components/ui/ToggleChip';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import type { CategorySection } from '@/lib/nutrition/groupByCategory';
import type { RankingTarget } from '@/lib/nutrition/ranking/rankingView';
import { layoutStyles } from '@/lib/theme/layoutStyles';

export interface TargetOption extends PickerOption, RankingTarget {
  detail?: string;
  countText?: string;
}

interface Props {
  title: string;
  sections: readonly CategorySection<TargetOption>[];
  selectedId?: string;
  /** Options that are already in use, and cannot be chosen again. */
  disabledIds?: readonly string[];
  onSelect: (target: RankingTarget) => void;
  onClose: () => void;
}

/** A searchable sheet of nutrients, formulas or scores. */
export function OptionPicker({
  title,
  sections,
  selectedId,
  disabledIds = [],
  onSelect,
  onClose,
}: Props): ReactNode {
  const [query, setQuery] = useState('');
  const [sectionTitle, setSectionTitle] = useState<string | null>(null);
  const items = usePickerItems(sections, query, sectionTitle);

  function renderItem(item: PickerItem<TargetOption>): ReactNode {
    if ('heading' in item) return <Section title={item.heading} />;
    const { kind, id, name, detail, countText } = item.option;
    const isDisabled = disabledIds.includes(id);
    return (
      <PickerRow
        title={name}
        titleSegments={item.nameSegments}
        detail={detail}
        value={isDisabled ? 'Added' : countText}
        isSelected={id === selectedId}
        disabled={isDisabled}
        onPress={() => {
          onClose();
          onSelect({ kind, id });
        }}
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
        items={items}
        renderItem={renderItem}
        getItemType={(item) => ('heading' in item ? 'heading' : 'option')}
        scrollResetKey={items}
        header={
          items.length === 0 && (
            <StatusMessage
              icon="search-outline"
              title="No nutrients found"
              message="Try another name. The installed food data may not have this one."
            />
          )
        }
      />
    </BottomSheet>
  );
}
