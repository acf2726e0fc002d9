import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

export function TableCell(props: AppTextProps): ReactNode {
  return <AppText variant="cell" style={styles.cell} {...props} />;
}

const styles = StyleSheet.create({ cell: { textAlign: 'right' } });
