import { useState, type ReactNode } from 'react';

import { useScreenAction } from '@/hooks/useAsyncAction';
import { usePerson } from '@/hooks/usePerson';
import { Notice } from '@/lib/components/common/Notice';
import { ProfileHeading } from '@/lib/components/person/ProfileHeading';
import { RestrictionsPanel } from '@/lib/components/person/RestrictionsPanel';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ConfirmDialog } from '@/lib/components/ui/ConfirmDialog';
import { IconButton } from '@/lib/components/ui/IconButton';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { TitleBar } from '@/lib/components/ui/TitleBar';
import { CHILD_SERVING_NOTE } from '@/lib/nutrition/person/servingScale';
import { selectActiveProfile } from '@/lib/state/activePerson';
import { deleteProfile } from '@/lib/state/profileActions';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';

import { TargetList } from './TargetList';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** The active profile. Its route has no id, so that nothing of a profile enters an address. */
export function ProfileScreen(): ReactNode {
  const { goBack, openProfileScreen } = useAppNavigation();
  const profile = useUserDataStore(selectActiveProfile);
  const person = usePerson();
  const runAction = useScreenAction(describeWriteFailure);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  if (!profile) {
    return (
      <ScreenFrame hasBottomInset>
        <TitleBar title="Profile" onBack={goBack} />
        <StatusMessage
          icon="person-outline"
          title="No profile is in use"
          message="Pith measures a day by the US Daily Values for adults."
          actions={[{ label: 'New profile', onPress: () => openProfileScreen('NewProfile') }]}
        />
      </ScreenFrame>
    );
  }

  const confirmDelete = (): void => {
    setIsConfirmingDelete(false);
    runAction(() => deleteProfile(profile).then(goBack));
  };
  return (
    <ScreenFrame hasBottomInset>
      <TitleBar title="Profile" onBack={goBack}>
        <IconButton
          icon="trash-outline"
          label="Delete profile"
          tone="muted"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </TitleBar>
      <ScrollColumn>
        <ProfileHeading profile={profile} />
        <ActionButton
          emphasis="outlined"
          icon="create-outline"
          label="Edit details and exclusions"
          onPress={() => openProfileScreen('EditProfile')}
        />
        {person.servingScale < 1 && <Notice text={CHILD_SERVING_NOTE} />}
        <RestrictionsPanel person={person} />
        <TargetList profile={profile} />
      </ScrollColumn>
      {isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete “${profile.name}”?`}
          message="Its targets, exclusions and hidden foods will stop applying."
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </ScreenFrame>
  );
}
