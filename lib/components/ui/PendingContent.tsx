import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsSlow } from './useIsSlow';

interface Props {
  isPending: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dims and disables `children` while they show an earlier result in place of a slow query's. */
export function PendingContent({ isPending, style, children }: Props): ReactNode {
  const isSlow = useIsSlow(isPending);
  // Android keeps "busy" as the label of a view that has no other.
  const isBusy = isPending && Platform.OS !== 'android';
  return (
    <View aria-busy={isBusy} collapsable={false} style={[style, isSlow && pendingStyles.stale]}>
      {children}
    </View>
  );
}

export const pendingStyles = StyleSheet.create({ stale: { opacity: 0.35, pointerEvents: 'none' } });
