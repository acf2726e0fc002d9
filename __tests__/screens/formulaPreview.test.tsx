import { screen, waitFor } from '@testing-library/react-native';

import { launchAndAcceptDisclaimer, pressControl } from './launchApp';

it("previews the first row that a preset's action gives after another preset", async () => {
  await launchAndAcceptDisclaimer({
    url: 'pith://rankings?preset=blood-sugar-care&preset-limits=1&order=asc',
  });
  await pressControl('Formulas');
  await pressControl('Open Lean Diet');
  const preview = await screen.findByTestId('top-five');
  await waitFor(() => expect(preview).toHaveTextContent(/1\W*Chicken breast/));

  await pressControl('Apply to Rankings');

  expect(await screen.findByLabelText(/^Rank 1, Chicken breast/)).toBeOnTheScreen();
});
