import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { Entry } from './entries';
import { screens, tabs } from './registry';
import type { RootRoutes } from './types';

function pathsOf(entries: Record<string, Entry>) {
  return Object.fromEntries(Object.entries(entries).map(([name, { path }]) => [name, path]));
}

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['carmarketplace://'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    // A screen that a link opens still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
  },
};
