import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';

import { Panel } from './Panel';

/** A card of rows with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Panel isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
    </Panel>
  );
}

const useStyles = createThemedStyles((theme) => ({
  divided: { borderTopWidth: 1, borderTopColor: theme.raised },
}));
