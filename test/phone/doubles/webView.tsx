import { useEffect, useImperativeHandle, useState } from 'react';
import { Platform } from 'react-native';
import { launchForWebViews, openWebView } from '@/test/support/chromiumWebView';

let browser;

/** The WebViews that are mounted now. */
export const webViews = new Set();

export const closeBrowser = async () => browser?.close();

function mayReadBooks({ source, allowFileAccess, allowFileAccessFromFileURLs, allowingReadAccessToURL }) {
  const mayLoad = Platform.OS === 'ios' ? source.uri.startsWith(allowingReadAccessToURL) : allowFileAccess;
  return mayLoad && allowFileAccessFromFileURLs;
}

function mount(props) {
  if (!mayReadBooks(props)) throw new Error('net::ERR_ACCESS_DENIED');
  const opening = openWebView((browser ??= launchForWebViews()), Platform.OS, props.source.uri, (data) => {
    view.heard.push(JSON.parse(data).message?.type);
    if (webViews.has(view)) props.onMessage({ nativeEvent: { data } });
  });
  const view = {
    props,
    /** The type of each message that the page has sent. */
    heard: [],
    evaluate: async (expression) => (await opening).evaluate(expression),
    postMessage: (text) => void opening.then((page) => page.postMessage(text)),
    unmount() {
      if (webViews.delete(view)) void opening.then((page) => page.close());
    },
    kill() {
      view.unmount();
      props[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']({
        nativeEvent: {},
      });
    },
  };
  webViews.add(view);
  return view;
}

/** Opens its `file:` source in a real Chromium page. */
export function WebView({ ref, ...props }) {
  const [view] = useState(() => mount(props));
  useImperativeHandle(ref, () => view);
  useEffect(() => view.unmount, [view]);
  return null;
}
