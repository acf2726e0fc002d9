import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';

import { LeaveGuard } from '@/app/navigation/LeaveGuard';
import { useProfileForm } from '@/hooks/useProfileForm';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ErrorText } from '@/lib/components/ui/ErrorText';
import { FooterBar } from '@/lib/components/ui/FooterBar';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { ScrollColumn } from '@/lib/components/ui/ScrollColumn';
import { TitleBar } from '@/lib/components/ui/TitleBar';
import { selectActiveProfile } from '@/lib/state/activePerson';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { ProfileFields } from './ProfileFields';
import type { StackParamList } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Edits a new profile, or the one that was active when the screen opened. */
export function ProfileEditorScreen({
  route,
}: NativeStackScreenProps<StackParamList, 'NewProfile' | 'EditProfile'>): ReactNode {
  const { goBack } = useAppNavigation();
  const [profile] = useState(() =>
    route.name === 'EditProfile' ? selectActiveProfile(useUserDataStore.getState()) : undefined
  );
  const { control, isDirty, isSaved, error, submitForm } = useProfileForm(profile);

  // The leave guard is released only by the render that follows the save.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved, goBack]);

  return (
    <ScreenFrame hasBottomInset>
      <TitleBar title={profile ? 'Edit profile' : 'New profile'} onBack={goBack} />
      <ScrollColumn>
        <ProfileFields control={control} />
      </ScrollColumn>
      <FooterBar>
        <ErrorText message={error} />
        <ActionButton label="Save profile" onPress={submitForm} />
      </FooterBar>
      <LeaveGuard noun="profile" hasUnsavedChanges={isDirty} />
    </ScreenFrame>
  );
}
