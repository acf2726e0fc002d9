import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gradients } from '@/lib/theme/themes';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 0 };

interface Props {
  borderRadius: number;
}

/** Fills its parent, behind the later siblings. */
export function GradientFill({ borderRadius }: Props): ReactNode {
  return (
    <LinearGradient
      colors={gradients.primaryFill}
      start={START}
      end={END}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
