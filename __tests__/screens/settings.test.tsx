import { screen } from '@testing-library/react-native';

import { createStandInProviders } from '@/dev/createStandInProviders';

import { launchAndAcceptDisclaimer, pressControl } from './launchApp';

it('"Reinstall data" replaces the catalog and stays in Settings', async () => {
  const providers = createStandInProviders();
  const reinstallSpy = jest.spyOn(providers.catalogInstaller, 'reinstall');
  await launchAndAcceptDisclaimer({ providers, url: 'pith://settings' });

  await pressControl(/^Reinstall data/);

  expect(await screen.findByText('The food data is reinstalled.')).toBeOnTheScreen();
  expect(reinstallSpy).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Database version')).toBeOnTheScreen();
});

it("offers no choice of home tables with one country's tables", async () => {
  await launchAndAcceptDisclaimer({ url: 'pith://settings' });
  await screen.findByText('Energy unit');
  expect(screen.queryByText('Home tables')).toBeNull();
});
