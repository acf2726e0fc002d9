import { useState, type Dispatch, type SetStateAction } from 'react';

import type { LinkParams } from '@/lib/nutrition/linkParams';

import { useAddressParams } from './useAddressParams';
import { useIncomingLink, useLinkParams } from './useLinkParams';

/** A screen's own view. Links set it, and the browser's address follows it. */
export function useLinkedView<View>(
  parseParams: (params: LinkParams) => { view: View; ignoredParams: readonly string[] },
  formatParams: (view: View) => LinkParams
): [View, Dispatch<SetStateAction<View>>] {
  const [initialParams] = useState(useLinkParams());
  const [view, setView] = useState(() => parseParams(initialParams).view);
  useIncomingLink((params) => {
    const link = parseParams(params);
    if (params !== initialParams) setView(link.view);
    return link.ignoredParams;
  });
  useAddressParams(formatParams(view));
  return [view, setView];
}
