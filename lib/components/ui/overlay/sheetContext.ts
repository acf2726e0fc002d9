import { createContext, type ComponentType } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Null outside a sheet. Text fields read it to cooperate with the sheet around them. */
export const SheetPhaseContext = createContext<'opening' | 'open' | null>(null);

/** The scroll view that a list must use inside a sheet. Undefined outside one. */
export const SheetScrollViewContext = createContext<ComponentType<ScrollViewProps> | undefined>(
  undefined
);
