import type { ReactNode } from 'react';

import { StatusScreen } from '@/lib/components/ui/StatusScreen';

import type { TabName } from './routes';
import { useAppNavigation } from './useAppNavigation';

interface Props {
  title?: string;
  message?: string;
  /** Where the one action leads. */
  tab?: TabName;
}

export function NotFoundScreen({
  title = 'Page not found',
  message = 'This link does not lead anywhere in Pith.',
  tab = 'Rankings',
}: Props): ReactNode {
  const { openTab } = useAppNavigation();
  const actions = [{ label: `Go to ${tab}`, onPress: () => openTab(tab) }];
  return (
    <StatusScreen icon="help-circle-outline" title={title} message={message} actions={actions} />
  );
}
