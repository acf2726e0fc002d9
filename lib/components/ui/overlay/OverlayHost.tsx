import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';

import { getCoveredProps } from './getCoveredProps';
import {
  IsCoveredContext,
  OverlayRegistryContext,
  type OverlayContent,
  type OverlayRegistry,
} from './overlayContext';
import { OverlayLayer } from './OverlayLayer';

interface OverlayEntry extends OverlayContent {
  id: string;
  isClosing: boolean;
}

/** Returns the overlays, lowest first, and the functions that change them. */
function useOverlayStack(): [OverlayEntry[], OverlayRegistry] {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const registry = useMemo<OverlayRegistry>(
    () => ({
      showOverlay(id, content) {
        const shownEntry = { ...content, id, isClosing: false };
        setEntries((current) =>
          current.some((entry) => entry.id === id)
            ? current.map((entry) => (entry.id === id ? shownEntry : entry))
            : [...current.filter((entry) => !entry.isClosing), shownEntry]
        );
      },
      closeOverlay(id, exitMs) {
        const removeEntry = (): void =>
          setEntries((current) => current.filter((entry) => entry.id !== id || !entry.isClosing));
        setEntries((current) =>
          current.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry))
        );
        if (exitMs > 0) setTimeout(removeEntry, exitMs);
        else removeEntry();
      },
    }),
    []
  );
  return [entries, registry];
}

interface Props {
  /** False while another screen is on top. The overlays then stay open, and ignore Back. */
  isFocused?: boolean;
  children: ReactNode;
}

/** Draws the sheets and dialogs that `children` open above them, in the order of opening. */
export function OverlayHost({ isFocused = true, children }: Props): ReactNode {
  const [entries, registry] = useOverlayStack();
  const topId = entries.filter((entry) => !entry.isClosing).pop()?.id;
  const isCovered = topId !== undefined;
  return (
    <OverlayRegistryContext value={registry}>
      <View collapsable={false} style={layoutStyles.fill} {...getCoveredProps(isCovered)}>
        <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
      </View>
      {entries.map(({ id, ...entry }) => (
        <OverlayLayer key={id} isActive={isFocused && id === topId} {...entry} />
      ))}
    </OverlayRegistryContext>
  );
}
