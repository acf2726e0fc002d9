import { createContext, type ReactNode } from 'react';

export interface OverlayContent {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

export interface OverlayRegistry {
  /** Adds the overlay on top, or updates its content. */
  showOverlay: (id: string, content: OverlayContent) => void;
  /** Removes the overlay after `exitMs`, during which it keeps its last content. */
  closeOverlay: (id: string, exitMs: number) => void;
}

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);

/** True inside an overlay that is playing its exit animation. */
export const IsClosingContext = createContext(false);

/** True inside a screen that an overlay covers. */
export const IsCoveredContext = createContext(false);
