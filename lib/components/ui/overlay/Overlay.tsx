import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';

import { IsClosingContext, OverlayRegistryContext, type OverlayContent } from './overlayContext';

/** The tabs share one host, so an overlay would stay above the tab that a link switches to. */
function useTabChangeListener(onTabChange: () => void): void {
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;
  useEffect(
    () =>
      navigation?.addListener('blur', () => {
        const { type, routes, index } = navigation.getState();
        if (type === 'tab' && routes[index].key !== routeKey) onTabChange();
      }),
    [navigation, routeKey, onTabChange]
  );
}

interface Props extends OverlayContent {
  exitMs?: number;
}

/**
 * Shows `children` as a modal layer of the nearest `OverlayHost`, for as long as it is mounted.
 * They render in the host, so they receive its contexts and not those of the caller.
 */
export function Overlay({ exitMs = 0, ...content }: Props): ReactNode {
  const id = useId();
  const registry = useContext(OverlayRegistryContext);
  const isParentClosing = useContext(IsClosingContext);
  if (!registry) throw new Error(`Overlay "${content.label}" has no OverlayHost ancestor`);

  useLayoutEffect(() => {
    if (!isParentClosing) registry.showOverlay(id, content);
  });
  useLayoutEffect(() => {
    if (!isParentClosing) return () => registry.closeOverlay(id, exitMs);
  }, [registry, id, exitMs, isParentClosing]);
  useTabChangeListener(content.onRequestClose);
  return null;
}
