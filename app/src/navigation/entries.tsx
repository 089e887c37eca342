import { useIsFocused } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import type { FunctionComponent, ReactNode } from 'react';

import { CrashGuard } from '../components/shell/CrashGuard';
import { EmptyState, Screen } from '../components/ui';
import { useUser } from '../context/session';
import { usePreload } from '../hooks/preload';
import { useT } from '../i18n';
import { loadedOnSight } from '../utils/loadedOnSight';
import { screens } from './registry';
import type { ScreenRoutes } from './types';

const SignInForm = loadedOnSight(
  async () => (await import('../components/auth/SignInForm')).SignInForm,
);

export interface Entry<Props = never> {
  /** The link to it, with parameters written `:name`. Any others go into the query string. */
  path: string;
  /** A guest meets Sign-in in its place, and the screen itself once signed in. */
  access: 'guest' | 'user' | 'staff';
  title: ParseKeys;
  /** What signing in gives, for a guest who has not asked for it. */
  pitch?: ParseKeys;
  /** False for a screen that draws its own way back. A tab never has a header. */
  header?: false;
  component: FunctionComponent<Props>;
  /** The screens likely to be opened from it. Their code is loaded while it is idle. */
  leadsTo?: readonly (keyof ScreenRoutes)[];
}

interface GateProps {
  entry: Entry;
  isTab: boolean;
  children: ReactNode;
}

function Gate({ entry: { access, title, pitch }, isTab, children }: GateProps) {
  const t = useT();
  const user = useUser();
  const isFocused = useIsFocused();
  if (access === 'guest') return children;
  if (!user)
    return (
      isFocused && <SignInForm title={isTab ? t(title) : undefined} pitch={pitch && t(pitch)} />
    );
  if (access === 'user' || user.role === 'staff') return children;
  return (
    <Screen>
      <EmptyState
        icon="lock-outline"
        title={t('shell.staffOnly')}
        text={t('shell.staffOnlyHint')}
      />
    </Screen>
  );
}

function Preload({ screen }: { screen: keyof ScreenRoutes }) {
  usePreload(screens[screen].component);
  return null;
}

/** Each entry with a component that guards the way in. */
export function mountable(entries: Record<string, Entry>, { isTab }: { isTab: boolean }) {
  return Object.entries(entries).map(([name, entry]) => {
    // The registry's type has already matched each screen to the props of its route.
    const Content = entry.component as FunctionComponent<object>;
    function Guarded(props: object) {
      return (
        <CrashGuard>
          <Gate entry={entry} isTab={isTab}>
            <Content {...props} />
          </Gate>
          {entry.leadsTo?.map(next => (
            <Preload key={next} screen={next} />
          ))}
        </CrashGuard>
      );
    }
    return { ...entry, name, component: Guarded };
  });
}
