import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';

import { ProgressLine } from '../restore/ProgressLine';
import { TextButton } from '../ui/TextButton';

interface Props {
  percent: number;
  onCancel: () => void;
}

export function ExportProgress({ percent, onCancel }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <ProgressLine label="Writing the file" fraction={percent / 100} />
      </View>
      <TextButton text="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
