import { Root } from '@/app/Root';
import { registerRootComponent } from 'expo';

import { createStandInProviders } from './createStandInProviders';

const providers = createStandInProviders();

registerRootComponent(() => <Root providers={providers} />);
