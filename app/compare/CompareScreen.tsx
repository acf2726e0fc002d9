import type { ReactNode } from 'react';

import { useAddressParams } from '@/hooks/useAddressParams';
import { useIncomingLink } from '@/hooks/useLinkParams';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { TabTitle } from '@/lib/components/ui/TabTitle';
import { formatCompareParams } from '@/lib/nutrition/compare/compareParams';
import { useIsMounted } from '@/lib/scheduling/useIsMounted';
import { applyCompareParams, updateCompareView, useCompareStore } from '@/lib/state/compareStore';

import { CompareContent } from './CompareContent';

function renderTitle(subtitle: string, buttons: ReactNode): ReactNode {
  return (
    <TabTitle title="Compare" subtitle={subtitle}>
      {buttons}
    </TabTitle>
  );
}

/** The tab, whose view is stored. */
export function CompareScreen(): ReactNode {
  const view = useCompareStore();
  useIncomingLink(applyCompareParams);
  useAddressParams(formatCompareParams(view));
  // A link is applied on mount, and the stored view that it replaces must not be rendered first.
  const isMounted = useIsMounted();

  return (
    <ScreenFrame>
      {isMounted && (
        <CompareContent view={view} onChange={updateCompareView} renderTitle={renderTitle} />
      )}
    </ScreenFrame>
  );
}
