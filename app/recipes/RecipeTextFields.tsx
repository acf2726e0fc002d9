import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { RecipeForm } from '@/hooks/useRecipeForm';
import { Caption } from '@/lib/components/ui/Caption';
import { FormTextField } from '@/lib/components/ui/FormTextField';
import { TextField } from '@/lib/components/ui/TextField';
import { splitAmount } from '@/lib/nutrition/parseAmount';
import { COOKING_LOSS_NOTE } from '@/lib/nutrition/recipes/recipeFood';
import { layoutStyles } from '@/lib/theme/layoutStyles';
import { DENSE_PADDING } from '@/lib/theme/tokens';
import { useLayout } from '@/lib/theme/useLayout';

/** The first digit of a valid weight is too small a weight, so an error waits for a pause. */
const ERROR_DELAY_MS = 900;

function useDelayedError(error: string | undefined): string | undefined {
  return useDebouncedValue(error, ERROR_DELAY_MS) && error;
}

export function NameField({ control }: Pick<RecipeForm, 'control'>): ReactNode {
  return (
    <FormTextField control={control} name="name" label="Name" placeholder="Weekday breakfast" />
  );
}

/** The number of servings and the cooked weight. */
export function YieldFields({ form }: { form: RecipeForm }): ReactNode {
  const { isSingleColumn } = useLayout();
  const servingsError = useDelayedError(form.servingsError);
  const cookedWeightError = useDelayedError(form.cookedWeightError);
  const cellStyle = !isSingleColumn && layoutStyles.fill;
  return (
    <View style={layoutStyles.tightStack}>
      <View style={isSingleColumn ? layoutStyles.stack : styles.line}>
        <View style={cellStyle}>
          <FormTextField
            selectTextOnFocus
            control={form.control}
            name="servingCount"
            label="Servings"
            inputMode="decimal"
            error={servingsError}
          />
        </View>
        <View style={cellStyle}>
          <Controller
            control={form.control}
            name="cookedGrams"
            render={({ field }) => (
              <TextField
                ref={field.ref}
                isAmount
                label="Cooked weight"
                placeholder="Optional"
                unit={splitAmount(field.value).unitText === '' ? 'g' : undefined}
                value={field.value}
                error={cookedWeightError}
                onChangeText={field.onChange}
              />
            )}
          />
        </View>
      </View>
      <Caption>{COOKING_LOSS_NOTE}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: DENSE_PADDING } });
