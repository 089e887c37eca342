import type { RootRoutes } from './types';

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {
      Tabs: RootRoutes['Tabs'];
    }
  }
}
