import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { shallow } from 'zustand/shallow';

import type { LinkParams } from '@/lib/nutrition/linkParams';

/** Returns the route's parameters, without those that a link repeats or leaves without a value. */
export function useLinkParams(): LinkParams {
  const { params } = useRoute();
  return useMemo(() => {
    const entries = Object.entries(params ?? {});
    return Object.fromEntries(entries.filter(([, value]) => typeof value === 'string'));
  }, [params]);
}

/**
 * Keeps the route's parameters equal to `stateParams`. When a link brings other parameters, passes
 * them to `applyParams`. A link without parameters leaves the state as it is.
 */
export function useMirroredParams(
  stateParams: LinkParams,
  applyParams: (params: LinkParams) => void
): void {
  const navigation = useNavigation<NavigationProp<Record<string, LinkParams>>>();
  const routeParams = useLinkParams();
  const handledParams = useRef<LinkParams>({});

  useEffect(() => {
    const isNewLink =
      Object.keys(routeParams).length > 0 && !shallow(routeParams, handledParams.current);
    if (isNewLink) {
      handledParams.current = routeParams;
      applyParams(routeParams);
    } else if (!shallow(routeParams, stateParams)) {
      handledParams.current = stateParams;
      navigation.replaceParams(stateParams);
    }
  }, [navigation, routeParams, stateParams, applyParams]);
}
