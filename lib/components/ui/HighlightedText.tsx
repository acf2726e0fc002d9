import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { getTint } from '@/lib/theme/themes';

import { AppText, type AppTextProps } from './AppText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

interface Props extends AppTextProps {
  segments: readonly TextSegment[];
}

export function HighlightedText({ segments, ...textProps }: Props): ReactNode {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        )
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((theme) => ({
  match: { color: theme.text.accent, backgroundColor: getTint(theme.accentFill) },
}));
