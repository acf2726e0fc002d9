import { createStandInProviders } from '@/dev/createStandInProviders';
import type { FoodRepository } from '@/lib/catalog/foodRepository';
import type { ServiceProviders } from '@/lib/state/services';

/** Returns the stand-in providers with the repository that they will open, for a test to spy on. */
export async function createSpyableProviders(): Promise<{
  providers: ServiceProviders;
  repository: FoodRepository;
}> {
  const providers = createStandInProviders();
  const repository = await providers.catalogInstaller.open();
  jest.spyOn(providers.catalogInstaller, 'open').mockResolvedValue(repository);
  return { providers, repository };
}
