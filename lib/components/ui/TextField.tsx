import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInputProps } from 'react-native';

import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { InputBox, type InputBoxProps } from './InputBox';

/** Keyboards that open on digits and also have a slash and letters, which the number pads lack. */
export const AMOUNT_INPUT_PROPS: TextInputProps = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
};

interface Props extends Omit<InputBoxProps, 'prefix' | 'suffix'> {
  /** For amounts such as "1/2" and "4 oz". */
  isAmount?: boolean;
  unit?: string;
  error?: string | null;
}

export function TextField({ isAmount, unit, error, ...boxProps }: Props): ReactNode {
  const suffix = unit !== undefined && (
    <AppText tone="muted" style={styles.unit}>
      {unit}
    </AppText>
  );
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{boxProps.label}</AppText>
      <InputBox suffix={suffix} {...(isAmount && AMOUNT_INPUT_PROPS)} {...boxProps} />
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  unit: { paddingRight: DENSE_PADDING },
});
