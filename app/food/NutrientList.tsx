import { useRef, useState, type ReactNode } from 'react';
import { SectionList, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useTableSections } from '@/hooks/useTableSections';
import { AminoAcidChart } from '@/lib/components/food/AminoAcidChart';
import { CategoryHeading } from '@/lib/components/food/CategoryHeading';
import { TableItemRow } from '@/lib/components/food/TableItemRow';
import { AppText } from '@/lib/components/ui/AppText';
import { Caption } from '@/lib/components/ui/Caption';
import { revealFocusedInput } from '@/lib/components/ui/keyboard/revealFocusedInput';
import { SCROLL_KEYBOARD_PROPS } from '@/lib/components/ui/keyboard/scrollKeyboardProps';
import { SearchField } from '@/lib/components/ui/SearchField';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { TextButton } from '@/lib/components/ui/TextButton';
import { useVisibleRowCount } from '@/lib/components/ui/useVisibleRowCount';
import { describeColumns } from '@/lib/nutrition/detail/describeTable';
import {
  exceedsDryMatter,
  OVER_100_PERCENT_NOTE,
  type NutrientTable,
} from '@/lib/nutrition/detail/nutrientTable';
import { formatPortionWeight } from '@/lib/nutrition/detail/portion';
import type { TableItem, TableItemSection } from '@/lib/nutrition/detail/tableItems';
import { NUTRIENT_CATEGORY_LABELS } from '@/lib/nutrition/nutrient';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

/** In screen heights. It spans the expanded table, so that a screen reader reaches every heading. */
const EXPANDED_WINDOW_SIZE = 51;
const MIN_ROW_HEIGHT = 54;
/** The title bar, the shortest overview, the table's controls and first heading, and the footer bar. */
const MIN_CONTROLS_HEIGHT = 740;

interface Props {
  table: NutrientTable;
  /** Scrolls above the table. */
  overview: ReactNode;
  showsAllNutrients: boolean;
  onChangeShowsAllNutrients: (showsAllNutrients: boolean) => void;
  onSelect: (nutrientId: string) => void;
  onScroll: ScrollViewProps['onScroll'];
}

/** The list mounts the rows below the first view in batches, after its first paint. */
export function NutrientList({
  table,
  overview,
  showsAllNutrients,
  onChangeShowsAllNutrients,
  onSelect,
  onScroll,
}: Props): ReactNode {
  const [query, setQuery] = useState('');
  const { sections, portion, toggleFold, resetFolds } = useTableSections(
    table,
    query,
    showsAllNutrients
  );
  const { height } = useLayout();
  const visibleRowCount = useVisibleRowCount(MIN_ROW_HEIGHT, MIN_CONTROLS_HEIGHT);
  const listRef = useRef<SectionList<TableItem, TableItemSection>>(null);
  const overviewHeight = useRef(0);
  const isFiltered = query.trim() !== '';

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    // With the field at the top, the matches show between it and the keyboard.
    listRef.current?.getScrollResponder()?.scrollTo({ y: overviewHeight.current, animated: false });
  }

  function toggleAllFolds(): void {
    resetFolds();
    onChangeShowsAllNutrients(!showsAllNutrients);
  }

  const footnote = `The source files this food under ${table.food.category}. ${describeColumns(table)}`;
  const header = (
    <>
      <View
        onLayout={(event) => {
          overviewHeight.current = event.nativeEvent.layout.height;
        }}
      >
        {overview}
      </View>
      <View style={styles.controls}>
        <View style={layoutStyles.spread}>
          <AppText variant="heading" tone="strong" headingLevel={2}>
            Nutrients
          </AppText>
          <TextButton
            text={showsAllNutrients ? 'Collapse all' : 'Expand all'}
            onPress={toggleAllFolds}
          />
        </View>
        <SearchField
          label="Filter nutrients"
          placeholder="Filter: iron, B12, omega-3…"
          value={query}
          onChangeText={changeQuery}
        />
        {table.rows.some(exceedsDryMatter) && (
          <Caption tone="caution">{OVER_100_PERCENT_NOTE}</Caption>
        )}
      </View>
    </>
  );

  return (
    <SectionList
      ref={listRef}
      testID="nutrient-list"
      sections={sections}
      stickySectionHeadersEnabled
      // The first heading counts as an item.
      initialNumToRender={1 + visibleRowCount}
      windowSize={showsAllNutrients ? EXPANDED_WINDOW_SIZE : undefined}
      // Android's view clipping fails on sticky headers whose indexes change.
      removeClippedSubviews={false}
      contentContainerStyle={[layoutStyles.column, layoutStyles.scrollEnd]}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StatusMessage
          icon="search-outline"
          title="No nutrients found"
          message="Check the spelling, or try another name for it."
          actions={[{ label: 'Clear filter', emphasis: 'outlined', onPress: () => setQuery('') }]}
        />
      }
      // The spacer keeps the field in place when few rows match.
      ListFooterComponent={
        isFiltered ? <View style={{ height: height * 0.65 }} /> : <Caption>{footnote}</Caption>
      }
      renderSectionHeader={({ section }) => (
        <CategoryHeading title={section.title} portionWeight={formatPortionWeight(portion)} />
      )}
      renderSectionFooter={({ section }) => (
        <View style={styles.sectionFooter}>
          {section.title === NUTRIENT_CATEGORY_LABELS['amino-acid'] && !isFiltered && (
            <AminoAcidChart
              key={String(showsAllNutrients)}
              food={table.food}
              isInitiallyExpanded={showsAllNutrients}
            />
          )}
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <TableItemRow
          item={item}
          sectionTitle={section.title}
          isLast={index === section.data.length - 1}
          onSelect={onSelect}
          onToggleFold={toggleFold}
        />
      )}
      onLayout={() => revealFocusedInput(listRef.current?.getScrollResponder())}
      onScroll={onScroll}
      {...SCROLL_KEYBOARD_PROPS}
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingBottom: DENSE_PADDING },
  sectionFooter: { paddingTop: spacing.md },
});
