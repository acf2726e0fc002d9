import type { ReactNode } from 'react';

import { createThemedStyles } from '@/lib/theme/themeContext';
import { radius } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';

const ICON_OVERLAP = 9;

interface Props {
  text: string;
  iconSize: number;
}

/** Sits on the lower edge of a row's icon or, with large text, under its details. */
export function SourceTag({ text, iconSize }: Props): ReactNode {
  const styles = useStyles();
  if (useLayout().isSingleColumn) return <Caption variant="captionStrong">{text}</Caption>;
  return (
    <AppText
      variant="tiny"
      style={[styles.tag, { top: iconSize - ICON_OVERLAP, minWidth: iconSize }]}
    >
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles((theme) => ({
  tag: {
    position: 'absolute',
    left: 0,
    textAlign: 'center',
    borderRadius: radius.badge,
    backgroundColor: theme.raised,
  },
}));
