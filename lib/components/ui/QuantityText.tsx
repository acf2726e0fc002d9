import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

import {
  formatQuantityPrefix,
  formatQuantityUnit,
  formatQuantityValue,
  type Quantity,
} from '@/lib/nutrition/quantity';
import { createThemedStyles } from '@/lib/theme/themeContext';
import { textStyles } from '@/lib/theme/typography';

import { AppText } from './AppText';

/** A longer number, such as 0.00000373, is set smaller so that it leaves room for the name. */
const MAX_LARGE_NUMBER_LENGTH = 7;

interface Props {
  quantity: Quantity;
  variant?: 'value' | 'largeValue';
}

/** A bold value with a small, muted unit. */
export function QuantityText({ quantity, variant = 'value' }: Props): ReactNode {
  const numberText = formatQuantityValue(quantity);
  const numberVariant = numberText.length > MAX_LARGE_NUMBER_LENGTH ? 'name' : variant;
  const unitStyle = useUnitStyles()[numberVariant];
  const prefix = formatQuantityPrefix(quantity);
  const unit = formatQuantityUnit(quantity);
  return (
    <AppText variant={numberVariant} tone="strong">
      {prefix ? <Text style={unitStyle}>{prefix}</Text> : null}
      {numberText}
      {unit ? <Text style={unitStyle}>{unit}</Text> : null}
    </AppText>
  );
}

const useUnitStyles = createThemedStyles((theme) => {
  // On a phone, a nested text's smaller line height would apply to the whole line and clip it.
  const createUnitStyle = ({ lineHeight }: TextStyle): TextStyle => ({
    ...textStyles.caption,
    color: theme.text.muted,
    letterSpacing: 0,
    lineHeight,
  });
  return {
    name: createUnitStyle(textStyles.name),
    value: createUnitStyle(textStyles.value),
    largeValue: createUnitStyle(textStyles.largeValue),
  };
});
