import { registerRootComponent } from 'expo';

import { Root } from '@/app/Root';
import { registerServiceWorker } from '@/app/startup/registerServiceWorker';
import catalogAssetId from '@/assets/catalog/catalog.db';
import catalogManifest from '@/assets/catalog/manifest.json';
import { acquireStorage } from '@/lib/catalog/acquireStorage';
import { createCatalogInstaller } from '@/lib/catalog/catalogInstaller';
import { deleteExtractedAssets } from '@/lib/catalog/deleteExtractedAssets';
import type { ServiceProviders } from '@/lib/state/services';
import { openUserStore } from '@/lib/user/openUserStore';

const providers: ServiceProviders = {
  acquireStorage,
  catalogInstaller: createCatalogInstaller(catalogAssetId, catalogManifest.version),
  openUserStore,
};

deleteExtractedAssets();
registerRootComponent(() => <Root providers={providers} />);
registerServiceWorker();
