import { useRoute } from '@react-navigation/native';
import { useState, type Dispatch, type SetStateAction } from 'react';

import type { LinkParams } from '@/lib/nutrition/linkParams';

import { useAddressParams } from './useAddressParams';
import { useIncomingLink, useLinkParams } from './useLinkParams';

/** A screen's own view. Links set it, and the browser's address follows it. */
export function useLinkedView<View>(
  parseParams: (params: LinkParams) => { view: View; ignoredParams: readonly string[] },
  formatParams: (view: View) => LinkParams
): [View, Dispatch<SetStateAction<View>>] {
  const routeParams = useRoute().params;
  const linkParams = useLinkParams();
  const [initialRouteParams] = useState(routeParams);
  const [view, setView] = useState(() => parseParams(linkParams).view);
  useIncomingLink((params) => {
    const link = parseParams(params);
    if (routeParams !== initialRouteParams) setView(link.view);
    return link.ignoredParams;
  });
  useAddressParams(formatParams(view));
  return [view, setView];
}
