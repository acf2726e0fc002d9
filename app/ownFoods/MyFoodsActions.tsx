import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFoodImport } from '@/hooks/useFoodImport';
import { ActionButton } from '@/lib/components/ui/ActionButton';
import { ButtonRow } from '@/lib/components/ui/ButtonRow';
import { IconButton } from '@/lib/components/ui/IconButton';
import { ListRow } from '@/lib/components/ui/ListRow';
import { RowGroup } from '@/lib/components/ui/RowGroup';
import { spacing } from '@/lib/theme/tokens';
import { IMPORT_LIMIT_TEXT } from '@/lib/user/foodImport/importFormat';

import { ImportSheet } from './ImportSheet';
import { useShareTemplate } from './useShareTemplate';
import { NEW_FOOD_ID, NEW_RECIPE_ID } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ImportRecipeRow } from '../recipes/ImportRecipeRow';

export function MyFoodsActions(): ReactNode {
  const { openFoodEditor, openRecipe } = useAppNavigation();
  const foodImport = useFoodImport();
  const shareTemplate = useShareTemplate();
  return (
    <View style={styles.actions}>
      <ButtonRow>
        <ActionButton icon="add" label="New food" onPress={() => openFoodEditor(NEW_FOOD_ID)} />
        <ActionButton
          emphasis="outlined"
          icon="add"
          label="New recipe"
          onPress={() => openRecipe(NEW_RECIPE_ID)}
        />
      </ButtonRow>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title="Import a CSV file"
          detail={`Per 100 g. Up to ${IMPORT_LIMIT_TEXT}.`}
          testID="import-foods"
          control={
            <IconButton
              icon="download-outline"
              caption="Template"
              label="Get the template"
              onPress={shareTemplate}
            />
          }
          onPress={foodImport.pickFoodFile}
        />
        <ImportRecipeRow />
      </RowGroup>
      {foodImport.pickedFile && <ImportSheet {...foodImport} pickedFile={foodImport.pickedFile} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingTop: spacing.sm },
});
