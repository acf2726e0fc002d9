import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SortOrder } from '@/lib/nutrition/ranking/rankingView';
import type { SecondAxis } from '@/lib/nutrition/scatter/secondAxis';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';

interface Props {
  axis: Pick<SecondAxis, 'subject' | 'order'>;
  unitText: string;
  onOpenPicker: () => void;
  onChangeOrder: (order: SortOrder) => void;
}

/** The horizontal axis's title, which changes its nutrient, and its wanted direction. */
export function SecondAxisControls({
  axis: { subject, order },
  unitText,
  onOpenPicker,
  onChangeOrder,
}: Props): ReactNode {
  const orderText = order === 'desc' ? 'More is better' : 'Less is better';
  return (
    <View style={[layoutStyles.spread, styles.row]}>
      <Touchable
        label={`Plot against ${subject.name}, ${unitText}`}
        testID="against-picker"
        onPress={onOpenPicker}
        style={styles.picker}
      >
        <View style={styles.title}>
          <AppText variant="bodyStrong" tone="strong" style={layoutStyles.shrink}>
            → {subject.name}
          </AppText>
          <Icon name="chevron-down-circle" size={18} tone="accent" />
        </View>
        <Caption>{unitText}</Caption>
      </Touchable>
      <TextButton
        variant="captionStrong"
        text={orderText}
        label={`${subject.name}: ${orderText.toLowerCase()}`}
        icon="swap-horizontal"
        onPress={() => onChangeOrder(order === 'desc' ? 'asc' : 'desc')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: DENSE_PADDING, paddingBottom: spacing.xs },
  picker: { ...layoutStyles.spreadText, flexBasis: 130, borderRadius: radius.badge },
  title: { ...layoutStyles.row, gap: 6 },
});
