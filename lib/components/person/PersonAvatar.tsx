import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Person } from '@/lib/nutrition/person/person';
import { useTheme } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';
import { radius } from '@/lib/theme/tokens';

import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { Icon } from '../ui/Icon';

interface Props {
  person: Pick<Person, 'name' | 'origin'>;
  size: number;
}

/** A profile's initial on the accent gradient, or an outline for anyone else. */
export function PersonAvatar({ person: { name, origin }, size }: Props): ReactNode {
  const backgroundColor = getTint(useTheme().text.accent);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {origin === 'profile' ? (
        <>
          <GradientFill borderRadius={radius.pill} />
          <AppText
            variant="bodyStrong"
            tone="onAccent"
            allowFontScaling={false}
            style={{ fontSize: size * 0.48, lineHeight: size * 0.7 }}
          >
            {[...name][0].toUpperCase()}
          </AppText>
        </>
      ) : (
        <Icon name={origin === 'stage' ? 'link' : 'person'} size={size * 0.56} tone="accent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
