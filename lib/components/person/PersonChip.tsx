import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Person } from '@/lib/nutrition/person/person';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { radius, spacing } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

import { PersonAvatar } from './PersonAvatar';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  person: Person;
  onPress: () => void;
}

/** Says whose view a ranking is, and opens the list of profiles. */
export function PersonChip({ person, onPress }: Props): ReactNode {
  const { isCompact } = useLayout();
  return (
    <Touchable
      label={`Profile: ${person.name}`}
      testID="profile-chip"
      onPress={onPress}
      style={styles.chip}
    >
      <PersonAvatar person={person} size={isCompact ? 24 : 28} />
      <AppText
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        tone="strong"
        numberOfLines={1}
        style={[layoutStyles.shrink, styles.name]}
      >
        {person.name}
      </AppText>
      <Icon name="chevron-down" size={14} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
  },
  name: { marginLeft: 6, marginRight: 2 },
});
