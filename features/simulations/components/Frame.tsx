import { WebView } from 'react-native-webview';
import { resolveUrl } from '@/lib/urls';
import type { FrameProps } from './frameProps';

/** Shows a simulation, with no access to files and no way off its own site. */
export function Frame({ url, title, onLoad, onFail }: FrameProps) {
  const site = new URL(url).origin;
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      // The WebView hands any address outside this list to another app, so the guard below refuses instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => resolveUrl(request.url)?.origin === site}
      // Handling new windows is what stops the WebView from opening them.
      onOpenWindow={() => undefined}
      allowFileAccess={false}
      allowsLinkPreview={false}
      mediaCapturePermissionGrantType="deny"
      allowsInlineMediaPlayback
      bounces={false}
      onLoad={onLoad}
      onError={onFail}
      onHttpError={onFail}
      onRenderProcessGone={onFail}
      onContentProcessDidTerminate={onFail}
    />
  );
}
