import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategorySection } from '@/lib/nutrition/groupByCategory';
import type { QuestionId } from '@/lib/nutrition/ranking/questions';
import type { TargetOption } from '@/lib/nutrition/ranking/targetOptions';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';

import { OptionPills } from './OptionPills';
import { QuestionGrid } from './QuestionGrid';
import { Section } from '../ui/Section';
import { TextButton } from '../ui/TextButton';

interface Props {
  questionIds: readonly QuestionId[];
  sections: readonly CategorySection<TargetOption>[];
  selectedId?: string;
  onSelectQuestion: (id: QuestionId) => void;
  onSelectOption: (option: TargetOption) => void;
  onOpenSection: (title: string) => void;
}

/** The picker's opening view: plain questions, then the main options of each section. */
export function TargetOverview({
  questionIds,
  sections,
  selectedId,
  ...actions
}: Props): ReactNode {
  function renderSection({ title, items }: CategorySection<TargetOption>): ReactNode {
    const featuredOptions = items.filter((option) => option.isFeatured || option.id === selectedId);
    return (
      <Section key={title} title={title}>
        <OptionPills
          options={featuredOptions}
          selectedId={selectedId}
          onSelect={actions.onSelectOption}
        >
          {featuredOptions.length < items.length && (
            <TextButton
              text={`All ${items.length}`}
              label={`All ${items.length} in ${title}`}
              icon="chevron-forward"
              onPress={() => actions.onOpenSection(title)}
            />
          )}
        </OptionPills>
      </Section>
    );
  }

  return (
    <View style={styles.container}>
      {questionIds.length > 0 && (
        <Section title="What are you looking for?">
          <QuestionGrid questionIds={questionIds} onSelect={actions.onSelectQuestion} />
        </Section>
      )}
      {sections.map(renderSection)}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: DENSE_PADDING, paddingTop: spacing.sm } });
