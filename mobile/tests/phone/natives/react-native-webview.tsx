import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { Platform, View } from 'react-native';

// Loaded by Node itself: Jest would resolve jsdom's dependencies for React Native.
const { JSDOM } = process.getBuiltinModule('module').createRequire(__filename)('jsdom');

/** The windows of the mounted web views, oldest first. */
export const webViewWindows = [];

/** jsdom lays nothing out, so everything counts as on screen. */
function addLayout(window) {
  window.IntersectionObserver = class {
    constructor(private readonly report) {}
    observe = (target) => window.setTimeout(() => this.report([{ target, isIntersecting: true }]));
    unobserve() {}
  };
  window.ResizeObserver = class extends window.IntersectionObserver {
    disconnect() {}
  };
  window.Range.prototype.getClientRects = () => [];
  window.Range.prototype.getBoundingClientRect = () => window.document.body.getBoundingClientRect();
  window.Element.prototype.scrollIntoView = () => undefined;
  window.scrollBy = () => undefined;
  window.TextEncoder = TextEncoder;
}

/** Runs the page's real scripts in jsdom. As on a phone, messages take a turn to cross either way. */
export function WebView({ ref, source, testID, ...props }) {
  const page = useRef(null);
  const notify = useEffectEvent((handler, nativeEvent) => props[handler]?.({ nativeEvent }));

  useEffect(() => {
    const { window } = new JSDOM(source.html, {
      runScripts: 'dangerously',
      pretendToBeVisual: true,
      beforeParse(opening) {
        addLayout(opening);
        const postMessage = (data) => void opening.setTimeout(() => notify('onMessage', { data }));
        opening.ReactNativeWebView = { postMessage };
      },
    });
    window.setTimeout(() => notify('onLoad', {}));
    page.current = window;
    webViewWindows.push(window);
    return () => {
      webViewWindows.splice(webViewWindows.indexOf(window), 1);
      window.close();
    };
  }, [source.html]);

  useImperativeHandle(ref, () => {
    const later = (work) => page.current.setTimeout(() => work(page.current));
    return {
      injectJavaScript: (script) => later((window) => window.eval(script)),
      postMessage: (data) =>
        later((window) => {
          // Android posts to the document, and may do so twice (react-native-webview #3305).
          const isRepeated = Platform.OS === 'android' && JSON.parse(data).id;
          const target = Platform.OS === 'ios' ? window : window.document;
          target.dispatchEvent(new window.MessageEvent('message', { data }));
          if (isRepeated) target.dispatchEvent(new window.MessageEvent('message', { data }));
        }),
    };
  }, []);

  return <View testID={testID} {...props} />;
}

export default WebView;
