import type { BottomTabNavigationEventMap } from '@react-navigation/bottom-tabs';
import type { NavigationHelpers, TabNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/lib/components/ui/AppText';
import { Icon } from '@/lib/components/ui/Icon';
import { playHaptic } from '@/lib/components/ui/playHaptic';
import { Touchable } from '@/lib/components/ui/Touchable';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { CONTENT_WIDTH, radius } from '@/lib/theme/tokens';

import type { TabName, TabParamList } from './routes';

const TAB_ICONS = {
  Rankings: 'podium',
  Compare: 'git-compare',
  Formulas: 'flask',
  Search: 'search',
  Settings: 'settings',
} as const satisfies Record<TabName, string>;

interface Props {
  state: TabNavigationState<TabParamList>;
  navigation: NavigationHelpers<TabParamList, BottomTabNavigationEventMap>;
}

export function TabBar({ state, navigation }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const icon = TAB_ICONS[route.name];
    const tone = isSelected ? 'accent' : 'muted';

    function selectTab(): void {
      playHaptic('step');
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        // VoiceOver has no tab role.
        role={Platform.OS === 'ios' ? 'button' : 'tab'}
        label={route.name}
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      >
        {isSelected && <View style={styles.indicator} />}
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
        <AppText variant="tiny" tone={tone}>
          {route.name}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: { borderTopWidth: 1, borderTopColor: theme.hairline, backgroundColor: theme.field },
  tabs: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row' },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', gap: 2 },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 28,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: theme.accentFill,
  },
}));
