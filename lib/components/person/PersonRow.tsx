import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Person } from '@/lib/nutrition/person/person';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { useTheme } from '@/lib/theme/themeContext';
import { DENSE_PADDING, radius } from '@/lib/theme/tokens';

import { PersonAvatar } from './PersonAvatar';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';

interface Props {
  person: Pick<Person, 'name' | 'origin'>;
  detail: string;
  isActive: boolean;
  onPress: () => void;
}

export function PersonRow({ person, detail, isActive, onPress }: Props): ReactNode {
  const { accentFill } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      label={`${person.name}, ${detail}`}
      onPress={onPress}
      style={styles.target}
    >
      <Panel style={[styles.card, isActive && { borderColor: accentFill }]}>
        <PersonAvatar person={person} size={40} />
        <View style={layoutStyles.fill}>
          <AppText variant="name" tone="strong">
            {person.name}
          </AppText>
          <Caption>{detail}</Caption>
        </View>
        {isActive && <Icon name="checkmark-circle" size={22} tone="accent" />}
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: 6, borderRadius: radius.card },
  card: { flexDirection: 'row', alignItems: 'center', padding: DENSE_PADDING },
});
