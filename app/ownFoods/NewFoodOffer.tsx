import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { capitalizeFirst } from '@/lib/nutrition/capitalizeFirst';
import { spacing } from '@/lib/theme/tokens';

import { NEW_FOOD_ID } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Starts a food that is named after a search. */
export function NewFoodOffer({ query }: { query: string }): ReactNode {
  const { openFoodEditor } = useAppNavigation();
  return (
    <View style={styles.offer}>
      <RowGroup>
        <ListRow
          icon="add-circle-outline"
          title="Add it from its label"
          detail="Rank and compare it like any other food."
          endIcon="chevron-forward"
          onPress={() => openFoodEditor(NEW_FOOD_ID, { name: capitalizeFirst(query) })}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ offer: { paddingTop: spacing.sm } });
