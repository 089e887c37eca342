import { type FunctionComponent, useEffect, useState } from 'react';

export interface Preloadable {
  preload: () => Promise<unknown>;
}

/**
 * A component whose code first runs when it is first shown. Not `React.lazy`: Suspense holds a
 * screen back for 300 ms, though its code is already here.
 */
export function loadedOnSight<Props extends object>(load: () => Promise<FunctionComponent<Props>>) {
  let loaded: FunctionComponent<Props> | undefined;
  const loadOnce = async () => (loaded ??= await load());

  function Loader(props: Props) {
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
  }
  return Object.assign(Loader, { preload: loadOnce });
}
