import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { parseServerUrl } from './services/api/serverUrl';
import { createDeviceServices } from './services/deviceServices';

const serverUrl = parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, !__DEV__);
const services = createDeviceServices({ serverUrl });

registerRootComponent(() => createElement(App, { services }));
