import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenAction } from '@/hooks/useAsyncAction';
import { PersonRow } from '@/lib/components/person/PersonRow';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { BottomSheet } from '@/lib/components/ui/BottomSheet';
import { Caption } from '@/lib/components/ui/Caption';
import { SearchField } from '@/lib/components/ui/SearchField';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import { DEFAULT_PERSON, type Person } from '@/lib/nutrition/person/person';
import { describeProfile } from '@/lib/nutrition/person/profile';
import { getNameKey } from '@/lib/nutrition/recordName';
import { selectActiveProfile } from '@/lib/state/activePerson';
import { activateProfile } from '@/lib/state/profileActions';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { DENSE_PADDING } from '@/lib/theme/tokens';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import type { UserProfile } from '@/lib/user/records/profileKind';

import { ProfileLinks } from './ProfileLinks';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** A longer list is virtualised and has a search field. */
const MAX_SHORT_LIST_LENGTH = 5;

const INTRODUCTION =
  'A profile sets the daily targets for one person, and keeps what they cannot eat out of every suggestion. It stays on this device.';

/** Lists the profiles whose names contain `query`, in name order. */
function searchProfiles(profiles: readonly UserProfile[], query: string): UserProfile[] {
  return profiles
    .map((profile) => ({ profile, key: getNameKey(profile.name) }))
    .filter(({ key }) => key.includes(getNameKey(query)))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ profile }) => profile);
}

interface Props {
  /** Whose view the screen behind the sheet shows. */
  person: Person;
  /** Called once the user has selected a profile, or none. */
  onSwitch?: () => void;
  onClose: () => void;
}

export function ProfilesSheet({ person, onSwitch, onClose }: Props): ReactNode {
  const { openProfileScreen } = useAppNavigation();
  const profiles = useUserDataStore((data) => data.profiles);
  const activeProfile = useUserDataStore(selectActiveProfile);
  const runAction = useScreenAction(describeWriteFailure);
  const [query, setQuery] = useState('');
  const isLong = profiles.length > MAX_SHORT_LIST_LENGTH;
  const isStage = person.origin === 'stage';
  const matches = searchProfiles(profiles, query);

  async function switchProfile(profileId: string | null): Promise<void> {
    await activateProfile(profileId);
    onSwitch?.();
    onClose();
  }

  function openEditor(): void {
    onClose();
    openProfileScreen('NewProfile');
  }

  const renderProfile = (profile: UserProfile): ReactNode => (
    <PersonRow
      person={{ name: profile.name, origin: 'profile' }}
      detail={describeProfile(profile)}
      isActive={!isStage && profile === activeProfile}
      onPress={() => runAction(() => switchProfile(profile.id))}
    />
  );
  const fixedRows = (
    <>
      {isStage && (
        <PersonRow
          isActive
          person={person}
          detail="A US life stage, from a link"
          onPress={onClose}
        />
      )}
      <PersonRow
        person={DEFAULT_PERSON}
        detail="No profile: the US Daily Values for adults"
        isActive={!isStage && !activeProfile}
        onPress={() => runAction(() => switchProfile(null))}
      />
    </>
  );
  const longListHeader = (
    <>
      <View style={styles.controls}>
        <ProfileLinks />
        <SearchField
          label="Find a profile"
          placeholder="Find a profile"
          value={query}
          onChangeText={setQuery}
        />
        {matches.length === 0 && <Caption>No profile has that name.</Caption>}
      </View>
      {query === '' && fixedRows}
    </>
  );

  return (
    <BottomSheet
      title="Who is this for?"
      hasOwnList={isLong}
      onClose={onClose}
      footer={<ActionButton label="New profile" icon="person-add-outline" onPress={openEditor} />}
    >
      {isLong ? (
        <VirtualList items={matches} renderItem={renderProfile} header={longListHeader} />
      ) : (
        <>
          {profiles.length === 0 && <Caption variant="body">{INTRODUCTION}</Caption>}
          <View role="radiogroup" aria-label="Profiles">
            {fixedRows}
            {matches.map((profile) => (
              <View key={profile.id}>{renderProfile(profile)}</View>
            ))}
          </View>
          <ProfileLinks />
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: DENSE_PADDING, paddingBottom: DENSE_PADDING },
});
