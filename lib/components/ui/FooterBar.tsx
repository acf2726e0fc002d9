import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { DENSE_PADDING } from '@/lib/theme/tokens';

/** Holds the main actions below a scrolling area. */
export function FooterBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={useStyles().bar}>
      <View style={[layoutStyles.column, layoutStyles.tightStack]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: { paddingVertical: DENSE_PADDING, borderTopWidth: 1, borderTopColor: theme.hairline },
}));
