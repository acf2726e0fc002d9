import type { ReactNode, Ref } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import type { Tone } from '@/lib/theme/themes';
import {
  getCappedTextSize,
  isCappedVariant,
  textStyles,
  type CappedVariant,
  type TextVariant,
} from '@/lib/theme/typography';
import { useLayout } from '@/lib/theme/useLayout';

/** Scales the text itself, because Android's `maxFontSizeMultiplier` does not cap the line height. */
function CappedText({
  variant,
  style,
  ...textProps
}: TextProps & { variant: CappedVariant }): ReactNode {
  const size = getCappedTextSize(variant, useLayout().fontScale);
  return (
    <Text allowFontScaling={false} style={[textStyles[variant], size, style]} {...textProps} />
  );
}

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
  ...otherProps
}: AppTextProps): ReactNode {
  const toneStyle = useToneStyles()[tone];
  const textProps = {
    role: headingLevel && 'heading',
    'aria-level': headingLevel,
    ...otherProps,
  } as const;
  if (isCappedVariant(variant)) {
    return <CappedText variant={variant} style={[toneStyle, style]} {...textProps} />;
  }
  return <Text style={[textStyles[variant], toneStyle, style]} {...textProps} />;
}

const useToneStyles = createThemedStyles((theme): Record<string, TextStyle> =>
  Object.fromEntries(Object.entries(theme.text).map(([tone, color]) => [tone, { color }]))
);
