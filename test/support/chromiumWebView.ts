import { launchChromium } from './bareChromium';

const BRIDGE = 'window.ReactNativeWebView = { postMessage: (text) => toApp(text) };';

/** WebKit answers a request for part of a file with all of it. This makes the page's workers meet the same. */
const IGNORE_RANGES = `{
  const NativeBlob = Blob;
  window.Blob = function (parts, options) {
    return new NativeBlob(['XMLHttpRequest.prototype.setRequestHeader = () => {};', ...parts], options);
  };
}`;

export const launchForWebViews = () => launchChromium('--allow-file-access-from-files');

/** A Chromium page that stands in for one system's WebView, with react-native-webview's bridge. */
export async function openWebView(browser, system: 'android' | 'ios', url: string, onMessage) {
  const { targetId } = await browser.send('Target.createTarget', { url: 'about:blank' });
  const { sessionId } = await browser.send('Target.attachToTarget', { targetId, flatten: true });
  const send = (method, params?) => browser.send(method, params, sessionId);
  const evaluate = async (expression) =>
    (await send('Runtime.evaluate', { expression, awaitPromise: true })).result.value;

  browser.on(sessionId, 'Runtime.bindingCalled', ({ payload }) => onMessage(payload));
  await Promise.all([
    send('Page.enable'),
    send('Runtime.enable'),
    send('Runtime.addBinding', { name: 'toApp' }),
    send('Page.addScriptToEvaluateOnNewDocument', {
      source: BRIDGE + (system === 'ios' ? IGNORE_RANGES : ''),
    }),
  ]);
  await send('Page.navigate', { url });

  const target = system === 'ios' ? 'window' : 'document';
  return {
    evaluate,
    /** Like the real one, it says nothing when the page has gone. */
    postMessage: (data: string) =>
      evaluate(`${target}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`).catch(
        () => {},
      ),
    close: () => browser.send('Target.closeTarget', { targetId }),
  };
}
