import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FoodMark } from '@/lib/nutrition/person/restrictions';
import { spacing } from '@/lib/theme/tokens';

import { Notice } from '../common/Notice';
import { AppText } from '../ui/AppText';
import { Caption } from '../ui/Caption';

/** A food's marks, each with its reason. Renders nothing if it has none. */
export function MarksNotice({ marks }: { marks: readonly FoodMark[] }): ReactNode {
  if (marks.length === 0) return null;
  const [firstMark, ...otherMarks] = marks;
  return (
    <Notice tone="caution" text={firstMark.text}>
      <Caption tone="body">{firstMark.detail}</Caption>
      {otherMarks.map(({ text, detail }) => (
        <View key={text} style={styles.mark}>
          <AppText>{text}</AppText>
          <Caption tone="body">{detail}</Caption>
        </View>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({ mark: { paddingTop: spacing.sm } });
