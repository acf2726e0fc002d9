import { memo, type ReactNode } from 'react';

interface Props {
  isPaused: boolean;
  children: ReactNode;
}

/** Keeps its previous children while `isPaused` is true. */
export const PausableContent = memo(
  function PausableContent({ children }: Props): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isPaused
);
