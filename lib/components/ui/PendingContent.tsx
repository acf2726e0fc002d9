import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsSlow } from './useIsSlow';

interface Props {
  isPending: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dims and disables `children` while they show an earlier result in place of a slow query's. */
export function PendingContent({ isPending, style, children }: Props): ReactNode {
  const isSlow = useIsSlow(isPending);
  return (
    <View aria-busy={isPending} collapsable={false} style={[style, isSlow && pendingStyles.stale]}>
      {children}
    </View>
  );
}

export const pendingStyles = StyleSheet.create({ stale: { opacity: 0.35, pointerEvents: 'none' } });
