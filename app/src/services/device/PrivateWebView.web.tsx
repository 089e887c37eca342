import { useEffect, useEffectEvent, useRef } from 'react';

import type { PrivateWebViewProps } from './PrivateWebView';

/** A frame has no error event. Ours is of our own origin unless the browser put its error page in. */
function hasFailed({ contentDocument }: HTMLIFrameElement): boolean {
  const [visit] = contentDocument?.defaultView?.performance.getEntriesByType('navigation') ?? [];
  return (
    !contentDocument ||
    (visit && 'responseStatus' in visit ? Number(visit.responseStatus) : 0) >= 400
  );
}

export function PrivateWebView({
  url,
  label,
  onLoaded,
  onMessage,
  onFailure,
}: PrivateWebViewProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const hear = useEffectEvent(({ source, data }: MessageEvent<unknown>) => {
    if (source === frame.current?.contentWindow) onMessage(data);
  });

  useEffect(() => {
    const listener = (event: MessageEvent<unknown>) => hear(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={frame}
      src={url}
      title={label}
      onLoad={({ currentTarget }) => (hasFailed(currentTarget) ? onFailure() : onLoaded())}
      style={fill}
    />
  );
}

const fill = { flex: 1, border: 0 };
