import { fireEvent, screen } from '@testing-library/react-native';

const VIEWPORT = { x: 0, y: 0, width: 400, height: 900 };

/** Finds a row of Food detail's table, which mounts its rows only after a layout event. */
export async function findNutrientRow(nutrientId: string) {
  const list = await screen.findByTestId('nutrient-list');
  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(list, 'contentSizeChange', VIEWPORT.width, VIEWPORT.height);
  return screen.findByTestId(`nutrient-row-${nutrientId}`);
}
