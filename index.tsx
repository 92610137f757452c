import { registerRootComponent } from 'expo';

import { AppRoot } from '~/AppRoot';
import { createNativeServices } from '~/services/device/nativeServices';

const services = createNativeServices();

registerRootComponent(() => <AppRoot services={services} />);
