import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius, spacing, TOUCH_TARGET } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** More tabs than this fit on one line only in the smaller font. */
const MAX_FULL_SIZE_COUNT = 4;
/** Only such a tab shrinks, so that no word breaks and no number is parted from its unit. */
const WRAPPABLE_TEXT_PATTERN = /\D /;

interface Tab<Value> {
  value: Value;
  text: string;
  testID: string;
  disabled?: boolean;
}

interface TabProps<Value> extends Tab<Value> {
  isSelected: boolean;
  isDense: boolean;
  onSelect: (value: Value) => void;
}

function UnderlineTab<Value>({
  value,
  text,
  testID,
  disabled,
  isSelected,
  isDense,
  onSelect,
}: TabProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={text}
      aria-checked={isSelected}
      disabled={disabled}
      testID={testID}
      onPress={() => onSelect(value)}
      style={[styles.tab, WRAPPABLE_TEXT_PATTERN.test(text) && layoutStyles.shrink]}
    >
      <AppText
        variant={isDense ? 'captionStrong' : 'bodyStrong'}
        tone={isSelected ? 'strong' : 'muted'}
        style={styles.text}
      >
        {text}
      </AppText>
      {isSelected && <View style={styles.indicator} />}
    </Touchable>
  );
}

interface Props<Value> {
  label: string;
  tabs: readonly Tab<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A radio group of plain words, with a line under the selected one. */
export function UnderlineTabs<Value extends string>({
  label,
  tabs,
  value,
  onChange,
  style,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const { isCompact, fontScale } = useLayout();
  const isDense = isCompact || tabs.length > MAX_FULL_SIZE_COUNT;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, fontScale > 1 && styles.wrapped, style]}
    >
      {tabs.map((tab) => (
        <UnderlineTab
          key={tab.value}
          {...tab}
          isSelected={tab.value === value}
          isDense={isDense}
          onSelect={onChange}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row' },
  wrapped: { flexWrap: 'wrap' },
  tab: { flexGrow: 1, minWidth: TOUCH_TARGET, maxWidth: '100%', paddingHorizontal: spacing.xs },
  text: { textAlign: 'center' },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: theme.accentFill,
  },
}));
