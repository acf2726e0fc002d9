import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { InputBox, type InputBoxProps } from './InputBox';

interface Props extends Omit<InputBoxProps, 'prefix' | 'suffix'> {
  unit?: string;
  error?: string | null;
}

export function TextField({ unit, error, ...boxProps }: Props): ReactNode {
  const suffix = unit !== undefined && (
    <AppText tone="muted" style={styles.unit}>
      {unit}
    </AppText>
  );
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{boxProps.label}</AppText>
      <InputBox suffix={suffix} {...boxProps} />
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  unit: { paddingRight: DENSE_PADDING },
});
