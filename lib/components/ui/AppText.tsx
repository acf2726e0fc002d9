import { use, type ReactNode, type Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Tone } from '@/lib/theme/themes';
import {
  getCappedTextSize,
  isCappedVariant,
  textStyles,
  type TextVariant,
} from '@/lib/theme/typography';
import { LayoutContext } from '@/lib/theme/useLayout';
import { useToneStyles } from '@/lib/theme/useToneStyles';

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
  const toneStyle = useToneStyles()[tone];
  // A capped text is scaled here, because Android's `maxFontSizeMultiplier` does not cap the line height.
  const cappedSize =
    isCappedVariant(variant) && getCappedTextSize(variant, use(LayoutContext).fontScale);
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      allowFontScaling={cappedSize ? false : undefined}
      style={[textStyles[variant], toneStyle, cappedSize, style]}
      {...textProps}
    />
  );
}
