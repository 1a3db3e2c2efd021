import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { navigationRef } from './navigationRef';

/** No navigator is mounted before the first unlock, so a link that arrives earlier waits for it. */
function subscribeToLinks(openLink: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (navigationRef.isReady()) return openLink(url);
    const unsubscribe = navigationRef.addListener('ready', () => {
      unsubscribe();
      openLink(url);
    });
  });
  return () => subscription.remove();
}

/** A shared price list is the only screen that a link can open. */
export const linking: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: ['tallybox://'],
  filter: (url) => url.includes('/list/'),
  config: { initialRouteName: 'Tabs', screens: { PriceListViewer: 'list/:code' } },
  subscribe: subscribeToLinks,
};
