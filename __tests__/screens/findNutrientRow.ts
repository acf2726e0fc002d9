import { screen } from '@testing-library/react-native';

export function findNutrientRow(nutrientId: string) {
  return screen.findByTestId(`nutrient-row-${nutrientId}`);
}
