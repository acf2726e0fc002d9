import type { ReactNode } from 'react';

import { useAddressParams } from '@/hooks/useAddressParams';
import { useIncomingLink } from '@/hooks/useLinkParams';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { TabTitle } from '@/lib/components/ui/TabTitle';
import { formatCompareParams } from '@/lib/nutrition/compare/compareParams';
import { applyCompareParams, updateCompareView, useCompareStore } from '@/lib/state/compareStore';

import { CompareContent } from './CompareContent';

/** The tab, whose view is stored. */
export function CompareScreen(): ReactNode {
  const view = useCompareStore();
  useIncomingLink(applyCompareParams);
  useAddressParams(formatCompareParams(view));

  return (
    <ScreenFrame>
      <CompareContent
        view={view}
        onChange={updateCompareView}
        renderTitle={(subtitle, buttons) => (
          <TabTitle title="Compare" subtitle={subtitle}>
            {buttons}
          </TabTitle>
        )}
      />
    </ScreenFrame>
  );
}
