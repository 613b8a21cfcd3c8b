import { useSelector } from '@legendapp/state/react';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { EnginePage } from './enginePage';

/** The hidden view that holds the engine's page. It is empty while no worker is needed. */
export const engineViewOf = (page: EnginePage) =>
  function EngineView() {
    const shown = useSelector(page.shown$);
    const webView = useRef<WebView>(null);
    if (!shown) return null;

    const { id, uri, rootUri } = shown;
    const post = (text: string) => webView.current?.postMessage(text);
    const onDeath = () => page.end(id, 'The system ended the engine page');
    // iOS may spell the folder another way, through its /private link.
    const isPage = (url: string) => url.startsWith('file:') && url.endsWith(uri.slice(rootUri.length));
    return (
      <View style={styles.hidden} aria-hidden>
        <WebView
          key={id}
          ref={webView}
          source={{ uri }}
          allowFileAccess
          allowFileAccessFromFileURLs
          allowingReadAccessToURL={rootUri}
          // An address off this list would be handed to the system's browser, not refused.
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={({ url }) => isPage(url)}
          setSupportMultipleWindows={false}
          onMessage={({ nativeEvent }) => page.hear(id, nativeEvent.data, post)}
          onError={({ nativeEvent }) => page.end(id, nativeEvent.description)}
          onRenderProcessGone={onDeath}
          onContentProcessDidTerminate={onDeath}
        />
      </View>
    );
  };

const styles = StyleSheet.create({
  // Both systems slow down a page that has no size or is off the screen.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
