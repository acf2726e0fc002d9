import type { BottomTabNavigationEventMap } from '@react-navigation/bottom-tabs';
import type { NavigationHelpers, TabNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { playHaptic } from '@/lib/components/ui/playHaptic';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { CONTENT_WIDTH } from '@/lib/theme/tokens';

import type { TabParamList } from './routes';
import { TabButton } from './TabButton';

interface Props {
  state: TabNavigationState<TabParamList>;
  navigation: NavigationHelpers<TabParamList, BottomTabNavigationEventMap>;
}

export function TabBar({ state, navigation }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const selectTab = useLatestCallback((index: number) => {
    const route = state.routes[index];
    playHaptic('step');
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name, route.params);
  });

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name}
            index={index}
            isSelected={index === state.index}
            onSelect={selectTab}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: { borderTopWidth: 1, borderTopColor: theme.hairline, backgroundColor: theme.field },
  tabs: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
}));
