import { useIsFocused } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { type FunctionComponent, type ReactNode, useEffect, useState } from 'react';

import { SignInForm } from '../components/auth/SignInForm';
import { CrashGuard } from '../components/shell/CrashGuard';
import { EmptyState, Screen } from '../components/ui';
import { useUser } from '../context/session';
import { useT } from '../i18n';

export interface Entry<Props = never> {
  /** The link to it, with parameters written `:name`. Any others go into the query string. */
  path: string;
  /** A guest meets Sign-in in its place, and the screen itself once signed in. */
  access: 'guest' | 'user' | 'staff';
  title: ParseKeys;
  /** False for a screen that draws its own way back. A tab never has a header. */
  header?: false;
  load: () => Promise<FunctionComponent<Props>>;
}

interface GateProps {
  entry: Entry;
  isTab: boolean;
  children: ReactNode;
}

function Gate({ entry: { access, title }, isTab, children }: GateProps) {
  const t = useT();
  const user = useUser();
  const isFocused = useIsFocused();
  if (access === 'guest') return children;
  if (!user) return isFocused && <SignInForm title={isTab ? t(title) : undefined} />;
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

/** Not `React.lazy`: Suspense holds a screen back for 300 ms, though its code is already here. */
function loadedOnSight({ load }: Entry) {
  let loaded: FunctionComponent<object> | undefined;
  async function loadOnce() {
    // The registry's type has already matched each screen to the props of its route.
    loaded ??= (await load()) as FunctionComponent<object>;
    return loaded;
  }

  return function Loader(props: object) {
    const [Content, setContent] = useState(() => loaded);
    useEffect(() => {
      loadOnce().then(
        component => setContent(() => component),
        // React passes what an updater throws to the error boundary.
        (error: unknown) =>
          setContent(() => {
            throw error;
          }),
      );
    }, []);
    return Content && <Content {...props} />;
  };
}

/** Each entry with a component that loads its code at first sight and guards the way in. */
export function mountable(entries: Record<string, Entry>, { isTab }: { isTab: boolean }) {
  return Object.entries(entries).map(([name, entry]) => {
    const Content = loadedOnSight(entry);
    function Guarded(props: object) {
      return (
        <CrashGuard>
          <Gate entry={entry} isTab={isTab}>
            <Content {...props} />
          </Gate>
        </CrashGuard>
      );
    }
    return { ...entry, name, component: Guarded };
  });
}
