import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DENSE_PADDING, radius } from '@/lib/theme/tokens';

import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';

interface Props {
  label: string;
  testID: string;
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A pressable card in a list of foods. */
export function FoodCard({ children, ...touchableProps }: Props): ReactNode {
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <Panel style={styles.card}>{children}</Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: 6, borderRadius: radius.card },
  card: { gap: 6, padding: DENSE_PADDING },
});
