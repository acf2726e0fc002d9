import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useSetting } from '@/hooks/useSetting';
import { Notice } from '@/lib/components/common/Notice';
import { AppText } from '@/lib/components/ui/AppText';
import { Caption } from '@/lib/components/ui/Caption';
import { Panel } from '@/lib/components/ui/Panel';
import { Section } from '@/lib/components/ui/Section';
import { Tag } from '@/lib/components/ui/Tag';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import { formatNameList } from '@/lib/nutrition/formatNameList';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { listPreviewItems, type PreviewItem } from '@/lib/user/foodImport/listPreviewItems';
import type { FoodFile } from '@/lib/user/foodImport/parseFoodCsv';
import type { PlannedRow } from '@/lib/user/foodImport/planImport';

function renderItem(item: PreviewItem): ReactNode {
  if (item.type === 'heading') return <Section title={item.title} />;
  return (
    <Panel isFlush style={styles.row}>
      <View style={layoutStyles.row}>
        <AppText variant="name" tone="strong" numberOfLines={2} style={layoutStyles.fill}>
          {item.name || 'No name'}
        </AppText>
        <Tag text={`Line ${item.line}`} tone={item.error ? 'bad' : 'muted'} />
      </View>
      <Caption>{item.detail}</Caption>
      <Caption tone="caution">{item.warning}</Caption>
      {item.error !== undefined && <AppText variant="small">{item.error}</AppText>}
    </Panel>
  );
}

export function ImportPreview({
  file,
  plan,
}: {
  file: FoodFile;
  plan: readonly PlannedRow[];
}): ReactNode {
  const { nutrients } = useCatalog();
  const energyUnit = useSetting('energyUnit');
  const header = (
    <View style={layoutStyles.tightStack}>
      <AppText tone="muted">Amounts are per 100 g. An empty cell is not measured.</AppText>
      {file.ignoredColumns.length > 0 && (
        <Notice
          tone="caution"
          text={`Columns left out, as they name no nutrient: ${formatNameList(file.ignoredColumns)}.`}
        />
      )}
    </View>
  );
  return (
    <VirtualList
      items={listPreviewItems(file, plan, nutrients, energyUnit)}
      renderItem={renderItem}
      getItemType={(item) => item.type}
      header={header}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, marginBottom: spacing.sm, padding: DENSE_PADDING },
});
