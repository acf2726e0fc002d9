import { useRoute } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, useMemo } from 'react';

import type { LinkParams } from '@/lib/nutrition/linkParams';
import { showLinkNotice } from '@/lib/state/showLinkNotice';

/** Route parameter objects that a screen has applied, or has written to the browser's address. */
export const appliedRouteParams = new WeakSet<object>();

/** Returns the route's parameters, without those that a link repeats or leaves without a value. */
export function useLinkParams(): LinkParams {
  const { params } = useRoute();
  return useMemo(() => {
    const entries = Object.entries(params ?? {});
    return Object.fromEntries(entries.filter(([, value]) => typeof value === 'string'));
  }, [params]);
}

/**
 * Calls `applyParams` once for each link that brings parameters to this screen. It returns those
 * that it ignored, which a notice then names.
 */
export function useIncomingLink(applyParams: (params: LinkParams) => readonly string[]): void {
  const routeParams = useRoute().params;
  const linkParams = useLinkParams();
  const applyLink = useEffectEvent(() => {
    if (Object.keys(linkParams).length > 0) showLinkNotice(applyParams(linkParams));
  });

  useLayoutEffect(() => {
    if (!routeParams || appliedRouteParams.has(routeParams)) return;
    appliedRouteParams.add(routeParams);
    applyLink();
  }, [routeParams]);
}
