import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useTheme } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';
import { DENSE_PADDING, radius, spacing } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const ICONS = { accent: 'information-circle', caution: 'warning' } as const;

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  /** An action below the text. */
  children?: ReactNode;
}

export function Notice({ text, tone = 'accent', children }: Props): ReactNode {
  const backgroundColor = getTint(useTheme().text[tone]);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={ICONS[tone]} tone={tone} />
      <View style={layoutStyles.fill}>
        <AppText>{text}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: DENSE_PADDING,
    borderRadius: radius.control,
  },
});
