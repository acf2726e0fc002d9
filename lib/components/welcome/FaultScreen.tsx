import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

import { LaunchFrame } from './LaunchFrame';
import { ToneIcon } from '../common/ToneIcon';
import type { ActionButtonProps } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Panel } from '../ui/Panel';

export interface FaultScreenProps {
  icon: IconName;
  title: string;
  /** The cause. */
  message: string;
  /** What is safe, or can be recovered. */
  assurances?: readonly string[];
  actions?: readonly ActionButtonProps[];
}

/** Says why the app cannot start, and how to go on. */
export function FaultScreen({
  icon,
  title,
  message,
  assurances,
  actions,
}: FaultScreenProps): ReactNode {
  return (
    <LaunchFrame actions={actions}>
      <View style={styles.heading}>
        <ToneIcon name={icon} size={80} />
        <AppText variant="title" tone="strong" headingLevel={1} style={styles.text}>
          {title}
        </AppText>
        <AppText variant="input" style={styles.text}>
          {message}
        </AppText>
      </View>
      {assurances && (
        <Panel>
          {assurances.map((assurance) => (
            <View key={assurance} style={styles.assurance}>
              <Icon name="checkmark-circle" tone="good" />
              <AppText style={layoutStyles.fill}>{assurance}</AppText>
            </View>
          ))}
        </Panel>
      )}
    </LaunchFrame>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md },
  text: { maxWidth: '100%', textAlign: 'center' },
  assurance: { flexDirection: 'row', gap: DENSE_PADDING },
});
