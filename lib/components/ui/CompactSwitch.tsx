import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius, spacing } from '@/lib/theme/tokens';

import { Caption } from './Caption';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  /** For screen readers. It starts with `text`. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch for a caption line that has no room for the platform's, which is 51 points wide. */
export function CompactSwitch({ text, label, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.container}
    >
      <Caption variant="captionStrong" tone="body">
        {text}
      </Caption>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  track: {
    width: 26,
    padding: 2,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: theme.text.muted,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: theme.accentFill,
    backgroundColor: theme.accentFill,
  },
  thumb: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: theme.text.muted },
  checkedThumb: { backgroundColor: theme.text.onAccent },
}));
