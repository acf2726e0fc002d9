import packageJson from '@/package.json';

it('starts the browser preview without the network', () => {
  expect(packageJson.scripts.dev).toContain('EXPO_OFFLINE=1');
});

it('keeps the signed-in Expo user for Expo Go', () => {
  expect(packageJson.scripts['dev:phone']).toMatch(/&& expo start --go$/);
});
