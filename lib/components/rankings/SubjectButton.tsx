import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Person } from '@/lib/nutrition/person/person';
import { describeSubject, type RankingSubject } from '@/lib/nutrition/ranking/rankingSubject';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { spacing } from '@/lib/theme/tokens';

import { PersonAvatar } from '../person/PersonAvatar';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Touchable } from '../ui/Touchable';

interface Props {
  subject: RankingSubject;
  person: Person;
  /** False leaves only the avatar. */
  showsPersonName: boolean;
  onPress: () => void;
}

/** Names what is ranked, for whom and on which basis, in the width that the bar has left. */
export function SubjectButton({ subject, person, showsPersonName, onPress }: Props): ReactNode {
  return (
    <Touchable label={describeSubject(subject)} onPress={onPress} style={styles.subject}>
      <AppText variant="bodyStrong" tone="strong" numberOfLines={1} style={styles.subjectText}>
        {subject.name}
      </AppText>
      <View style={styles.basisLine}>
        <PersonAvatar person={person} size={16} />
        {showsPersonName && (
          <Caption numberOfLines={1} style={layoutStyles.shrink}>{`${person.name} ·`}</Caption>
        )}
        <Caption numberOfLines={1} style={styles.basisText}>
          {subject.basisText}
        </Caption>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  subject: { ...layoutStyles.fill, paddingLeft: spacing.sm, paddingRight: spacing.xs },
  basisLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  basisText: { flexShrink: 0, maxWidth: '80%' },
  subjectText: { textAlign: 'right' },
});
