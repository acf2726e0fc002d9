import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useScreenAction } from '@/hooks/useAsyncAction';
import { useHiddenFoods, type HiddenFoodEntry } from '@/hooks/useHiddenFoods';
import { usePerson } from '@/hooks/usePerson';
import { Caption } from '@/lib/components/ui/Caption';
import { ListRow } from '@/lib/components/ui/ListRow';
import { Panel } from '@/lib/components/ui/Panel';
import { ScreenFrame } from '@/lib/components/ui/ScreenFrame';
import { StatusMessage } from '@/lib/components/ui/StatusMessage';
import { TextButton } from '@/lib/components/ui/TextButton';
import { TitleBar } from '@/lib/components/ui/TitleBar';
import { VirtualList } from '@/lib/components/ui/VirtualList';
import { unhideFood } from '@/lib/state/profileActions';
import { DENSE_PADDING, spacing } from '@/lib/theme/tokens';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import { hiddenFoodKind } from '@/lib/user/records/hiddenFoodKind';

import { useAppNavigation } from '../navigation/useAppNavigation';

export function HiddenFoodsScreen(): ReactNode {
  const { goBack, openFood } = useAppNavigation();
  const person = usePerson();
  const entries = useHiddenFoods();
  const runAction = useScreenAction(describeWriteFailure);

  function renderEntry({ record, food }: HiddenFoodEntry): ReactNode {
    const title = food?.title ?? `Food unavailable (${record.foodId})`;
    return (
      <Panel isFlush style={styles.card}>
        <ListRow
          title={title}
          detail={`Hidden for ${record.profileId === null ? 'everyone' : person.name}`}
          onPress={food && (() => openFood(food.id))}
          control={
            <TextButton
              text="Show again"
              label={`Show again: ${title}`}
              onPress={() => runAction(() => unhideFood([record], title))}
            />
          }
        />
      </Panel>
    );
  }

  return (
    <ScreenFrame hasBottomInset>
      <TitleBar title="Hidden foods" onBack={goBack} />
      {entries.length === 0 ? (
        <StatusMessage
          icon="eye-off-outline"
          title="No hidden foods"
          message="Open a food and tap “Hide this food” to keep it out of rankings and swaps."
        />
      ) : (
        <VirtualList
          items={entries}
          renderItem={renderEntry}
          keyExtractor={({ record }) => hiddenFoodKind.getKey(record)}
          header={
            <Caption style={styles.note}>
              Rankings and swaps leave these out, in every form. Search still finds them.
            </Caption>
          }
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 6, paddingRight: spacing.sm },
  note: { paddingHorizontal: spacing.xs, paddingBottom: DENSE_PADDING },
});
