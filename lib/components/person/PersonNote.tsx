import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Person } from '@/lib/nutrition/person/person';
import { getCheckLabelNote } from '@/lib/nutrition/person/restrictions';
import { layoutStyles } from '@/lib/theme/layoutStyles';

import { PersonAvatar } from './PersonAvatar';
import { Caption } from '../ui/Caption';

/** Says whom a screen's shares and marks are for. The default person needs no such line. */
export function PersonNote({ person }: { person: Person }): ReactNode {
  if (person.origin === 'default') return null;
  const name = person.origin === 'stage' ? `the life stage “${person.name}”` : person.name;
  const title = `For ${name}${person.servingScale < 1 ? ', in child-sized servings' : ''}.`;
  return (
    <View style={layoutStyles.row}>
      <PersonAvatar person={person} size={20} />
      <Caption style={layoutStyles.fill}>
        {[title, getCheckLabelNote(person)].filter(Boolean).join(' ')}
      </Caption>
    </View>
  );
}
