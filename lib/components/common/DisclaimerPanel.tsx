import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISCLAIMER_POINTS } from '@/lib/nutrition/disclaimer';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Panel } from '../ui/Panel';

const POINT_ICONS: IconName[] = [
  'information-circle-outline',
  'medkit-outline',
  'business-outline',
];

export function DisclaimerPanel(): ReactNode {
  return (
    <Panel>
      {DISCLAIMER_POINTS.map((point, index) => (
        <View key={point} style={styles.point}>
          <Icon name={POINT_ICONS[index]} tone="accent" />
          <AppText style={layoutStyles.fill}>{point}</AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ point: { flexDirection: 'row', gap: DENSE_PADDING } });
