import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import markImage from '@/assets/images/mark.png';

export function BrandMark(): ReactNode {
  return <Image aria-hidden source={markImage} style={styles.mark} />;
}

const styles = StyleSheet.create({ mark: { width: 104, height: 104 } });
