import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { OwnRecords } from '../components/shell/OwnRecords';
import { useUser } from '../context/session';
import { toast } from '../context/toasts';
import { useT } from '../i18n';
import { expiries } from '../services/session';
import { useColors, useScheme } from '../theme';
import { type Entry, mountable } from './entries';
import { Header } from './Header';
import { linking } from './linking';
import { Pushes } from './Pushes';
import { screens, tabs } from './registry';
import { Tabs } from './Tabs';

const RootStack = createNativeStackNavigator();

const mountedScreens = mountable(screens, { isTab: false });
const entries: Record<string, Entry> = { ...tabs, ...screens };

function useNavigationTheme() {
  const { page, surface, text, border, accent } = useColors();
  const colors = { background: page, card: surface, text, border, primary: accent };
  return {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: { ...DefaultTheme.colors, ...colors },
  };
}

export function Routes() {
  const t = useT();
  const user = useUser();
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  const expiryCount = useSyncExternalStore(expiries.subscribe, expiries.get);
  const expiriesHandled = useRef(expiryCount);

  // The first calls after start may find the session ended before there is a screen to leave.
  useEffect(() => {
    if (!isReady || expiriesHandled.current === expiryCount) return;
    expiriesHandled.current = expiryCount;
    toast(t('auth.errors.session_ended'), 'warning');
    // Any other screen turns into Sign-in by itself.
    const shown = entries[navigation.getCurrentRoute()?.name ?? ''];
    if (shown?.access === 'guest') navigation.navigate('SignIn');
  }, [expiryCount, isReady, navigation, t]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      onReady={() => setReady(true)}
    >
      <RootStack.Navigator screenOptions={{ header: props => <Header {...props} /> }}>
        <RootStack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        {mountedScreens.map(({ name, access, title, header, component }) => (
          <RootStack.Screen
            key={name}
            name={name}
            component={component}
            options={() =>
              access !== 'guest' && !user
                ? { title: t('auth.heading') }
                : { title: t(title), headerShown: header }
            }
          />
        ))}
      </RootStack.Navigator>
      {isReady && <Pushes navigation={navigation} />}
      {isReady && user && <OwnRecords key={user.id} />}
    </NavigationContainer>
  );
}
