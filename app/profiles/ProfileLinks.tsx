import type { ReactNode } from 'react';

import { useHiddenFoods } from '@/hooks/useHiddenFoods';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { formatInteger } from '@/lib/nutrition/numbers';
import { selectActiveProfile } from '@/lib/state/activePerson';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { useAppNavigation } from '../navigation/useAppNavigation';

/** The ways to the active profile's screens, after any rows in `children`. */
export function ProfileLinks({ children }: { children?: ReactNode }): ReactNode {
  const { openProfileScreen } = useAppNavigation();
  const profile = useUserDataStore(selectActiveProfile);
  const hiddenCount = useHiddenFoods().length;
  return (
    <RowGroup>
      {children}
      {profile && (
        <ListRow
          icon="flag-outline"
          title="Targets and details"
          detail={`For ${profile.name}`}
          endIcon="chevron-forward"
          onPress={() => openProfileScreen('Profile')}
        />
      )}
      <ListRow
        icon="eye-off-outline"
        title="Hidden foods"
        value={hiddenCount === 0 ? 'None' : formatInteger(hiddenCount)}
        endIcon="chevron-forward"
        onPress={() => openProfileScreen('HiddenFoods')}
      />
    </RowGroup>
  );
}
