import { createContext } from 'react';

/** Null outside a sheet. Lists and text fields read it to cooperate with the sheet around them. */
export const SheetPhaseContext = createContext<'opening' | 'open' | null>(null);
