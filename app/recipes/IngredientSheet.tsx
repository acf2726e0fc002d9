import { useMemo, useState, type ReactNode } from 'react';

import { useIngredientFoods } from '@/hooks/useIngredientFoods';

import { AmountSheet } from './AmountSheet';
import { IngredientPicker, type IngredientPickerProps } from './IngredientPicker';

interface Props extends IngredientPickerProps {
  onRemove?: () => void;
}

/** Chooses an ingredient's food, and then its amount. */
export function IngredientSheet({ onRemove, ...props }: Props): ReactNode {
  const { ingredient, line, onChange, onClose } = props;
  const [isChangingFood, setIsChangingFood] = useState(false);
  const { foods } = useIngredientFoods(
    useMemo(() => (ingredient ? [ingredient] : []), [ingredient])
  );

  if (!ingredient) return <IngredientPicker {...props} />;
  if (isChangingFood) {
    return (
      <IngredientPicker
        {...props}
        onChange={(replacement) => {
          onChange(replacement);
          setIsChangingFood(false);
        }}
        onClose={() => setIsChangingFood(false)}
      />
    );
  }
  if (foods[0]?.id !== ingredient.foodId) return null;
  return (
    <AmountSheet
      food={foods[0]}
      ingredient={ingredient}
      pastedText={line?.text}
      onChange={onChange}
      onChangeFood={() => setIsChangingFood(true)}
      onRemove={onRemove}
      onClose={onClose}
    />
  );
}
