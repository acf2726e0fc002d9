import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useTheme } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface Props {
  text: string;
  tone: 'accent' | 'caution';
}

/** A sentence about a whole list, above its first row. */
export function ListNote({ text, tone }: Props): ReactNode {
  const backgroundColor = getTint(useTheme().text[tone]);
  return (
    <View style={[layoutStyles.row, styles.note, { backgroundColor }]}>
      <Icon
        name={tone === 'caution' ? 'alert-circle' : 'information-circle'}
        size={18}
        tone={tone}
      />
      <AppText variant="small" style={layoutStyles.fill}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    marginBottom: spacing.sm,
    paddingHorizontal: DENSE_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
