import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  formatQuantityPrefix,
  formatQuantityUnit,
  formatQuantityValue,
  type Quantity,
} from '@/lib/nutrition/quantity';
import { textStyles } from '@/lib/theme/typography';

import { AppText } from './AppText';
import { Caption } from './Caption';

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
  // On a phone, a nested text's smaller line height would apply to the whole line and clip it.
  const { lineHeight } = textStyles[numberVariant];
  return (
    <AppText variant={numberVariant} tone="strong">
      <Caption style={[styles.unit, { lineHeight }]}>{formatQuantityPrefix(quantity)}</Caption>
      {numberText}
      <Caption style={[styles.unit, { lineHeight }]}>{formatQuantityUnit(quantity)}</Caption>
    </AppText>
  );
}

const styles = StyleSheet.create({ unit: { letterSpacing: 0 } });
