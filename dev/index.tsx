import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/features/app/Root';

import { createBrowserServices } from './browser/browserServices';
import { createPhoneServices } from './phoneServices';

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
const routes = require.context('../app');

registerRootComponent(() => <Root services={services} routes={routes} />);
