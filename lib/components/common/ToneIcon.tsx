import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/lib/theme/themeContext';
import { getTint, type Tone } from '@/lib/theme/themes';

import { Icon, type IconName } from '../ui/Icon';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** A decorative icon on a rounded square in its tone's tint. */
export function ToneIcon({ name, tone = 'accent', size = 40 }: Props): ReactNode {
  const backgroundColor = getTint(useTheme().text[tone]);
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={name} tone={tone} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
