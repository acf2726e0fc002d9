import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/lib/components/ui/AppText';
import { Icon } from '@/lib/components/ui/Icon';
import { Touchable } from '@/lib/components/ui/Touchable';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius } from '@/lib/theme/tokens';

import type { TabName } from './routes';

const TAB_ICONS = {
  Rankings: 'podium',
  Compare: 'git-compare',
  Formulas: 'flask',
  Search: 'search',
  Settings: 'settings',
} as const satisfies Record<TabName, string>;

interface Props {
  name: TabName;
  index: number;
  isSelected: boolean;
  onSelect: (index: number) => void;
}

export const TabButton = memo(function TabButton({
  name,
  index,
  isSelected,
  onSelect,
}: Props): ReactNode {
  const styles = useStyles();
  const icon = TAB_ICONS[name];
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      // VoiceOver has no tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      label={name}
      aria-selected={isSelected}
      onPress={() => onSelect(index)}
      style={styles.tab}
    >
      {isSelected && <View style={styles.indicator} />}
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
      <AppText variant="tiny" tone={tone}>
        {name}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles((theme) => ({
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
