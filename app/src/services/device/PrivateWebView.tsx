import { WebView } from 'react-native-webview';

export interface PrivateWebViewProps {
  url: string;
  label: string;
  onLoaded: () => void;
  onMessage: (data: unknown) => void;
  /** A page could not be loaded. */
  onFailure: () => void;
}

/** Keeps no cookies, so that whoever signs in next on this phone is asked who they are. */
export function PrivateWebView({
  url,
  label,
  onLoaded,
  onMessage,
  onFailure,
}: PrivateWebViewProps) {
  return (
    <WebView
      incognito
      source={{ uri: url }}
      aria-label={label}
      onLoad={onLoaded}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onFailure}
      onHttpError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
    />
  );
}
