import { useEffect } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { useLanguage } from '../src/i18n';
import { useScheme } from '../src/theme';
import { reloadForLostCode } from './reloadForLostCode';

/** Tells the browser the app's language and scheme, for its screen reader and scroll bars. */
function Page() {
  const language = useLanguage();
  const scheme = useScheme();
  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = scheme;
  }, [language, scheme]);
  return <App />;
}

reloadForLostCode();

const root = document.getElementById('root');
if (root) createRoot(root).render(<Page />);
