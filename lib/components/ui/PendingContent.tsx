import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface Props {
  isPending: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dims and disables `children` while they show the result of an earlier query. */
export function PendingContent({ isPending, style, children }: Props): ReactNode {
  return (
    <View aria-busy={isPending} collapsable={false} style={[style, isPending && styles.pending]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ pending: { opacity: 0.35, pointerEvents: 'none' } });
