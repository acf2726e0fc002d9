import type { ReactNode } from 'react';

import { ListRow } from '@/lib/components/ui/ListRow';

import { useAppNavigation } from '../navigation/useAppNavigation';

export function PrivacyRow(): ReactNode {
  const { openPrivacyPolicy } = useAppNavigation();
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title="Privacy policy"
      detail="Pith collects no data about you"
      endIcon="chevron-forward"
      onPress={openPrivacyPolicy}
    />
  );
}
