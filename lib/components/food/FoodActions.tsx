import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { ActionButton } from '../ui/ActionButton';
import { IconButton } from '../ui/IconButton';

interface Props {
  onCompare: () => void;
  onFindSwaps: () => void;
  onAddToRecipe: () => void;
  onExport: () => void;
}

export function FoodActions({ onCompare, onFindSwaps, onAddToRecipe, onExport }: Props): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View style={styles.row}>
      <View style={styles.mainAction}>
        <ActionButton
          label="Compare with…"
          shortLabel={isCompact ? 'Compare' : undefined}
          onPress={onCompare}
        />
      </View>
      <IconButton
        isOutlined
        icon="swap-horizontal"
        caption="Swaps"
        label="Better swaps"
        onPress={onFindSwaps}
      />
      <IconButton
        isOutlined
        icon="add"
        caption="Recipe"
        label="Add to a recipe"
        onPress={onAddToRecipe}
      />
      <IconButton
        isOutlined
        icon="share-outline"
        caption="Export"
        label="Export"
        testID="export-menu"
        onPress={onExport}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainAction: { flexGrow: 1, maxWidth: '100%' },
});
