import type { LinkingOptions } from '@react-navigation/native';
import { Linking, Platform } from 'react-native';

import { loanOnScreen } from '../services/loanDraft';
import type { Entry } from './entries';
import { screens, tabs } from './registry';
import type { RootRoutes } from './types';

function pathsOf(entries: Record<string, Entry>) {
  return Object.fromEntries(Object.entries(entries).map(([name, { path }]) => [name, path]));
}

const PREFIX = 'carmarketplace://';

/** A phone that was killed in the middle of a loan application opens there again. */
async function getInitialURL(): Promise<string | null> {
  const [link, loanId] = await Promise.all([Linking.getInitialURL(), loanOnScreen.read()]);
  return link ?? (loanId ? PREFIX + screens.Loan.path.replace(':loanId', loanId) : null);
}

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [PREFIX],
  getInitialURL,
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    // A screen that a link opens still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
  },
};
