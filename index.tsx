import { registerRootComponent } from 'expo';

import { Root } from '@/features/app/Root';
import { createDeviceServices } from '@/services/native/deviceServices';

const services = createDeviceServices();
const routes = require.context('./app');

registerRootComponent(() => <Root services={services} routes={routes} />);
