import { useState, type ReactNode } from 'react';

import { usePerson } from '@/hooks/usePerson';
import { ListRow } from '@/lib/components/ui/ListRow';
import { Section } from '@/lib/components/ui/Section';

import { ProfileLinks } from './ProfileLinks';
import { ProfilesSheet } from './ProfilesSheet';

/** The profiles' group of rows in Settings. */
export function ProfileSection(): ReactNode {
  const person = usePerson();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title="People">
      <ProfileLinks>
        <ListRow
          icon="people-outline"
          title="Profiles"
          detail={`In use: ${person.name}`}
          endIcon="chevron-forward"
          onPress={() => setIsSheetOpen(true)}
        />
      </ProfileLinks>
      {isSheetOpen && <ProfilesSheet person={person} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
