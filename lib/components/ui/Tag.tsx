import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/lib/theme/themeContext';
import { getTint, type Tone } from '@/lib/theme/themes';
import { radius, spacing } from '@/lib/theme/tokens';

import { AppText } from './AppText';

interface Props {
  text: string;
  tone?: Tone;
}

export function Tag({ text, tone = 'accent' }: Props): ReactNode {
  const backgroundColor = getTint(useTheme().text[tone]);
  return (
    <AppText variant="captionStrong" tone={tone} style={[styles.tag, { backgroundColor }]}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.badge,
  },
});
