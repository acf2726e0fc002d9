import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DENSE_PADDING } from '@/lib/theme/tokens';

import { usePanelStyles } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';

interface Props {
  label: string;
  testID: string;
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A pressable card in a list of foods. */
export function FoodCard(props: Props): ReactNode {
  return <Touchable style={[usePanelStyles().panel, styles.card]} {...props} />;
}

const styles = StyleSheet.create({ card: { gap: 6, marginBottom: 6, padding: DENSE_PADDING } });
