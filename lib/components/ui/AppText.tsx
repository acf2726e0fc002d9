import type { ReactNode, Ref } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import type { Tone } from '@/lib/theme/themes';
import { MAX_FONT_SCALES, textStyles, type TextVariant } from '@/lib/theme/typography';

const maxFontScales: Partial<Record<TextVariant, number>> = MAX_FONT_SCALES;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  headingLevel?: 1 | 2;
  ref?: Ref<Text>;
}

export function AppText({
  variant = 'body',
  tone = 'body',
  headingLevel,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const toneStyles = useToneStyles();
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[textStyles[variant], toneStyles[tone], style]}
      {...textProps}
    />
  );
}

const useToneStyles = createThemedStyles((theme): Record<string, TextStyle> =>
  Object.fromEntries(Object.entries(theme.text).map(([tone, color]) => [tone, { color }]))
);
