import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Switch } from 'react-native-paper';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing, TOUCH_TARGET } from '@/lib/theme/tokens';

import { Caption } from './Caption';
import { ListRow } from './ListRow';
import { useImmediateValue } from './overlay/useImmediateValue';
import { useTapFilter } from './useTapFilter';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** A short text shown in place of `label`, for a switch within a line of text. */
  inlineText?: string;
}

export function SwitchRow({ label, detail, value, onChange, inlineText }: Props): ReactNode {
  const isInline = inlineText !== undefined;
  const [isOn, changeValue] = useImmediateValue(value, onChange);
  const acceptTap = useTapFilter();
  // The switch's own event has no position, so the touch is tested as it starts.
  const isTouchRejected = useRef(false);

  function testTouch(event: GestureResponderEvent): boolean {
    isTouchRejected.current = !acceptTap(event);
    return false;
  }

  function handleValueChange(nextValue: boolean): void {
    if (!isTouchRejected.current) changeValue(nextValue);
    isTouchRejected.current = false;
  }

  return (
    <View
      onStartShouldSetResponderCapture={testTouch}
      style={isInline ? layoutStyles.row : styles.row}
    >
      {/* The label widens the touch target; the switch alone is the focus stop. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => handleValueChange(!value)}
        style={isInline ? styles.inlineLabel : layoutStyles.fill}
      >
        {isInline ? <Caption>{inlineText}</Caption> : <ListRow title={label} detail={detail} />}
      </Pressable>
      <Switch accessibilityLabel={label} value={isOn} onValueChange={handleValueChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  inlineLabel: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
