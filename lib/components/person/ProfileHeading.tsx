import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeProfile, type ProfileDraft } from '@/lib/nutrition/person/profile';
import { spacing } from '@/lib/theme/tokens';

import { PersonAvatar } from './PersonAvatar';
import { AppText } from '../ui/AppText';

export function ProfileHeading({ profile }: { profile: ProfileDraft }): ReactNode {
  return (
    <View style={styles.heading}>
      <PersonAvatar person={{ name: profile.name, origin: 'profile' }} size={72} />
      <AppText variant="title" tone="strong" headingLevel={2} style={styles.text}>
        {profile.name}
      </AppText>
      <AppText tone="muted" style={styles.text}>
        {describeProfile(profile)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  text: { maxWidth: '100%', textAlign: 'center' },
});
