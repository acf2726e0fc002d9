import { createContext, use, useDeferredValue, type ReactNode } from 'react';

import { useLayout } from '@/lib/theme/useLayout';

import { RankingRow, type SharedRowProps } from './RankingRow';

/** Lower bounds, with unscaled text. The controls are those above and below the rows. */
const MIN_ROW_HEIGHT = 84;
const MIN_CONTROLS_HEIGHT = 260;

const LatestPropsContext = createContext<SharedRowProps | undefined>(undefined);
const DeferredPropsContext = createContext<SharedRowProps | undefined>(undefined);

interface ProviderProps {
  value: SharedRowProps | undefined;
  children: ReactNode;
}

/** Passes a new ranking straight to the rows, so that the list's own cells need not render again. */
export function RowPropsProvider({ value, children }: ProviderProps): ReactNode {
  const deferredValue = useDeferredValue(value);
  return (
    <LatestPropsContext value={value}>
      <DeferredPropsContext value={deferredValue}>{children}</DeferredPropsContext>
    </LatestPropsContext>
  );
}

interface Props {
  position: number;
  firstPosition: number;
}

/** A new ranking starts at the top, so a row below the first viewport updates after those in it. */
export function RankingCell({ position, firstPosition }: Props): ReactNode {
  const viewportHeight = useLayout().height - MIN_CONTROLS_HEIGHT;
  const isInFirstViewport = (position - firstPosition) * MIN_ROW_HEIGHT < viewportHeight;
  const deferredProps = isInFirstViewport ? undefined : use(DeferredPropsContext);
  const canDefer = deferredProps && position < deferredProps.result.ranking.rowCount;
  const props = canDefer ? deferredProps : use(LatestPropsContext);
  if (!props || position >= props.result.ranking.rowCount) return null;
  // A lower bar would animate whenever scrolling recycles it.
  return <RankingRow position={position} isAnimated={isInFirstViewport} {...props} />;
}
