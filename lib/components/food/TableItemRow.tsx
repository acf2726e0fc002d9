import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Fold, TableItem } from '@/lib/nutrition/detail/tableItems';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { NutrientLine } from './NutrientLine';
import { useTableStyles } from './useTableStyles';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** A longer list of unmeasured nutrients is truncated until it is tapped. */
const MAX_UNTRUNCATED_NAME_COUNT = 5;

function Chevron({ isExpanded }: { isExpanded: boolean }): ReactNode {
  return <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="accent" />;
}

interface DisclosureProps {
  label: string;
  isExpanded: boolean;
  onPress: () => void;
  children: ReactNode;
}

function DisclosureLine({ isExpanded, children, ...touchableProps }: DisclosureProps): ReactNode {
  const styles = useTableStyles();
  return (
    <Touchable
      aria-expanded={isExpanded}
      style={[layoutStyles.fill, styles.content]}
      {...touchableProps}
    >
      {children}
      <View style={styles.gutter}>
        <Chevron isExpanded={isExpanded} />
      </View>
    </Touchable>
  );
}

function UnmeasuredLine({ names }: { names: readonly string[] }): ReactNode {
  const styles = useTableStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = `Not measured: ${names.join(' · ')}`;
  if (names.length <= MAX_UNTRUNCATED_NAME_COUNT) {
    return <Caption style={[layoutStyles.fill, styles.content, styles.note]}>{text}</Caption>;
  }
  return (
    <DisclosureLine label={text} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Caption numberOfLines={isExpanded ? undefined : 2}>{text}</Caption>
    </DisclosureLine>
  );
}

function describeFold({ isExpanded, rowCount }: Fold): string {
  return isExpanded ? `Hide ${rowCount}` : `Show ${rowCount} more`;
}

interface Props {
  item: TableItem;
  sectionTitle: string;
  isLast: boolean;
  onSelect: (nutrientId: string) => void;
  onToggleFold: (foldId: string) => void;
}

export const TableItemRow = memo(function TableItemRow({
  item,
  sectionTitle,
  isLast,
  onSelect,
  onToggleFold,
}: Props): ReactNode {
  const styles = useTableStyles();
  const isMinor = item.kind === 'nutrient' && item.isMinor;

  function renderFoldButton(fold: Fold, parentName: string): ReactNode {
    return (
      <Touchable
        label={`${describeFold(fold)} under ${parentName}`}
        aria-expanded={fold.isExpanded}
        style={styles.gutter}
        onPress={() => onToggleFold(fold.id)}
      >
        <Chevron isExpanded={fold.isExpanded} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.row, isMinor && styles.minorRow, isLast && styles.lastRow]}>
      {item.kind === 'nutrient' && (
        <>
          <NutrientLine row={item.row} isMinor={isMinor} onSelect={onSelect} />
          {item.fold && renderFoldButton(item.fold, item.row.nutrient.name)}
        </>
      )}
      {item.kind === 'orphans' && (
        <DisclosureLine
          label={`${describeFold(item.fold)} under ${sectionTitle}`}
          isExpanded={item.fold.isExpanded}
          onPress={() => onToggleFold(item.fold.id)}
        >
          <AppText variant="bodyStrong" tone="accent">
            {describeFold(item.fold)}
          </AppText>
        </DisclosureLine>
      )}
      {item.kind === 'unmeasured' && <UnmeasuredLine names={item.names} />}
    </View>
  );
});
