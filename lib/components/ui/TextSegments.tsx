import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** The content of a text, with its matches highlighted. */
export function TextSegments({ segments }: { segments: readonly TextSegment[] }): ReactNode {
  const styles = useStyles();
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    )
  );
}

const useStyles = createThemedStyles((theme) => ({
  match: { color: theme.text.accent, backgroundColor: getTint(theme.accentFill) },
}));
