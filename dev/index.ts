import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { DevApp } from './entry/DevApp';
import { launchInBrowser } from './entry/launchInBrowser';
import { launchOnPhone } from './entry/launchOnPhone';

const launch = Platform.OS === 'web' ? launchInBrowser() : launchOnPhone();

registerRootComponent(() => createElement(DevApp, { launch }));
