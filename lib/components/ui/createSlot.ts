import { createContext, use, type ComponentType, type Context, type ReactNode } from 'react';

/**
 * Returns a provider, and a component that renders the provider's value. A new value then renders
 * none of the components between the two.
 */
export function createSlot(): [Context<ReactNode>, ComponentType] {
  const ContentContext = createContext<ReactNode>(null);
  function Slot(): ReactNode {
    return use(ContentContext);
  }
  return [ContentContext, Slot];
}
