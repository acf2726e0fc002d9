import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** A small, muted line. Renders nothing if it has no text. */
export function Caption(props: AppTextProps): ReactNode {
  return props.children ? <AppText variant="caption" tone="muted" {...props} /> : null;
}
