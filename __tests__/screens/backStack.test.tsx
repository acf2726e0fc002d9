import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { findNutrientRow } from './findNutrientRow';
import { launchAndAcceptDisclaimer, pressControl } from './launchApp';
import { sendCloseRequest, sendSystemBack } from '../native/systemEvents';

describe.each([
  ["the system's Back", sendSystemBack],
  ['the Back button', () => pressControl('Back')],
])('%s, from a ranking that a searched food opened', (_name, goBack) => {
  beforeEach(async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://search' });
    await userEvent.paste(await screen.findByTestId('search-input'), 'kale');
    await userEvent.press(await screen.findByTestId('search-row-sample-3'));
    await userEvent.paste(await screen.findByTestId('portion-input'), '200');
    await userEvent.press(await findNutrientRow('protein'));
    await pressControl('Rank by this nutrient');
    await screen.findByTestId('ranked-count');
    await goBack();
  });

  it('returns to the open sheet', () => {
    expect(screen.getByLabelText('Rank by this nutrient')).toBeOnTheScreen();
  });

  it('keeps the typed portion', async () => {
    await sendCloseRequest('Protein');

    expect(screen.getByTestId('portion-input')).toHaveDisplayValue('200');
  });

  it('keeps the search text under the food', async () => {
    await sendCloseRequest('Protein');

    await goBack();

    expect(screen.getByTestId('search-input')).toHaveDisplayValue('kale');
  });
});

// iOS has no Back between tabs.
if (Platform.OS === 'android') {
  it("Android's Back returns from an applied preset to the list of formulas", async () => {
    await launchAndAcceptDisclaimer({ url: 'pith://formulas' });
    await pressControl('Apply Lean Diet');
    await screen.findByTestId('ranked-count');

    await sendSystemBack();

    expect(screen.getByRole('tab', { name: 'Formulas' })).toBeSelected();
  });
}
