import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing, TOUCH_TARGET } from '@/lib/theme/tokens';

import { Caption } from './Caption';
import { ListRow } from './ListRow';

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
  return (
    <View style={isInline ? layoutStyles.row : styles.row}>
      {/* The label widens the touch target; the switch alone is the focus stop. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={isInline ? styles.inlineLabel : layoutStyles.fill}
      >
        {isInline ? <Caption>{inlineText}</Caption> : <ListRow title={label} detail={detail} />}
      </Pressable>
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  inlineLabel: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
