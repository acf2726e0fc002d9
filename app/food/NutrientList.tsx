import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useTableSections } from '@/hooks/useTableSections';
import { AminoAcidChart } from '@/lib/components/food/AminoAcidChart';
import { CategoryHeading } from '@/lib/components/food/CategoryHeading';
import { NutrientControls } from '@/lib/components/food/NutrientControls';
import { TableItemRow } from '@/lib/components/food/TableItemRow';
import { Caption } from '@/lib/components/ui/Caption';
import { revealFocusedInput } from '@/lib/components/ui/keyboard/revealFocusedInput';
import { SCROLL_KEYBOARD_PROPS } from '@/lib/components/ui/keyboard/scrollKeyboardProps';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { useVisibleRowCount } from '@/lib/components/ui/useVisibleRowCount';
import { describeColumns } from '@/lib/nutrition/detail/describeTable';
import type { NutrientTable } from '@/lib/nutrition/detail/nutrientTable';
import { formatPortionWeight } from '@/lib/nutrition/detail/portion';
import type { TableItemSection } from '@/lib/nutrition/detail/tableItems';
import { NUTRIENT_CATEGORY_LABELS } from '@/lib/nutrition/nutrient';
import { useBatchedCount } from '@/lib/scheduling/useBatchedCount';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

const MIN_ROW_HEIGHT = 54;
/** The title bar, the shortest overview, the table's controls and first heading, and the footer bar. */
const MIN_CONTROLS_HEIGHT = 740;
/** About one screen of rows. */
const BATCH_SIZE = 16;
/** The scroll view's children before the table: the overview and the controls. */
const HEADER_CHILD_COUNT = 2;

interface Props {
  table: NutrientTable;
  /** Scrolls above the table. */
  overview: ReactNode;
  showsAllNutrients: boolean;
  onChangeShowsAllNutrients: (showsAllNutrients: boolean) => void;
  onSelect: (nutrientId: string) => void;
  onScroll: ScrollViewProps['onScroll'];
}

/**
 * The rows below the first view mount in batches after its paint. All stay mounted, so that a
 * screen reader reaches every heading.
 */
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
  const scrollRef = useRef<ScrollView>(null);
  const overviewHeight = useRef(0);
  const isFiltered = query.trim() !== '';
  const { food } = table;

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    // With the field at the top, the matches show between it and the keyboard.
    scrollRef.current?.scrollTo({ y: overviewHeight.current, animated: false });
  }

  function toggleAllFolds(): void {
    resetFolds();
    onChangeShowsAllNutrients(!showsAllNutrients);
  }

  const renderSection = ({ title, data }: TableItemSection): ReactElement[] => [
    <CategoryHeading key={title} title={title} portionWeight={formatPortionWeight(portion)} />,
    ...data.map((item, index) => (
      <TableItemRow
        key={`${title} ${item.key}`}
        item={item}
        sectionTitle={title}
        isLast={index === data.length - 1}
        onSelect={onSelect}
        onToggleFold={toggleFold}
      />
    )),
    <View key={`${title} footer`} style={styles.sectionFooter}>
      {title === NUTRIENT_CATEGORY_LABELS['amino-acid'] && !isFiltered && (
        <AminoAcidChart
          key={String(showsAllNutrients)}
          food={food}
          isInitiallyExpanded={showsAllNutrients}
        />
      )}
    </View>,
  ];
  const elements = sections.flatMap(renderSection);
  // The first element is a heading.
  const mountedCount = useBatchedCount(elements.length, 1 + visibleRowCount, BATCH_SIZE);
  const mountedElements = elements.slice(0, mountedCount);
  const headingIndexes = mountedElements.flatMap((element, index) =>
    element.type === CategoryHeading ? HEADER_CHILD_COUNT + index : []
  );

  return (
    <ScrollView
      ref={scrollRef}
      testID="nutrient-list"
      stickyHeaderIndices={headingIndexes}
      contentContainerStyle={[layoutStyles.column, layoutStyles.scrollEnd]}
      scrollEventThrottle={16}
      onLayout={() => revealFocusedInput(scrollRef.current)}
      onScroll={onScroll}
      {...SCROLL_KEYBOARD_PROPS}
    >
      <View
        style={styles.overview}
        onLayout={(event) => {
          overviewHeight.current = event.nativeEvent.layout.height;
        }}
      >
        {overview}
      </View>
      <NutrientControls
        table={table}
        query={query}
        showsAllNutrients={showsAllNutrients}
        onChangeQuery={changeQuery}
        onToggleAllFolds={toggleAllFolds}
      />
      {mountedElements}
      {sections.length === 0 && (
        <StatusMessage
          icon="search-outline"
          title="No nutrients found"
          message="Check the spelling, or try another name for it."
          actions={[{ label: 'Clear filter', emphasis: 'outlined', onPress: () => setQuery('') }]}
        />
      )}
      {/* The spacer keeps the field in place when few rows match. */}
      {isFiltered && <View style={{ height: height * 0.65 }} />}
      {!isFiltered && mountedCount >= elements.length && (
        <Caption>{`The source files this food under ${food.category}. ${describeColumns(table)}`}</Caption>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overview: { gap: DENSE_PADDING, paddingBottom: DENSE_PADDING },
  sectionFooter: { paddingTop: spacing.md },
});
