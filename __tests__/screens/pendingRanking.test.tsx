import { act, screen } from '@testing-library/react-native';

import { createStandInProviders } from '@/dev/createStandInProviders';

import { launchAndAcceptDisclaimer, pressControl } from './launchApp';

let resolveSodiumQuery: () => void;

beforeEach(async () => {
  const providers = createStandInProviders();
  const repository = await providers.catalogInstaller.open();
  const sodiumQuery = new Promise<void>((resolve) => (resolveSodiumQuery = resolve));
  providers.catalogInstaller.open = async () => ({
    ...repository,
    async loadColumn(nutrientId) {
      if (nutrientId === 'sodium') await sodiumQuery;
      return repository.loadColumn(nutrientId);
    },
  });
  await launchAndAcceptDisclaimer({ providers, url: 'pith://rankings?by=fiber' });
  await pressControl('Rank by Fiber');
  await pressControl('Sodium');
  await screen.findByLabelText('Rank by Sodium');
});

it('ignores a tap on a row of the previous ranking', async () => {
  await pressControl(/^Rank 1, Almonds/);

  expect(screen.getByLabelText('Rank by Sodium')).toBeOnTheScreen();
});

it('disables both exports', async () => {
  await pressControl('Export');

  expect(await screen.findByLabelText(/^Export CSV/)).toBeDisabled();
  expect(screen.getByLabelText(/^Share as PDF/)).toBeDisabled();
});

it('enables the export when the rows arrive', async () => {
  await pressControl('Export');

  await act(async () => resolveSodiumQuery());

  expect(await screen.findByLabelText(/^Export CSV/)).toBeEnabled();
});
