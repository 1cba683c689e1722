import type { Command, PageEvent } from './protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const inFrame = window.parent !== window;

export function emit(event: PageEvent): void {
  (inFrame ? window.parent : window.ReactNativeWebView)?.postMessage(JSON.stringify(event));
}

export function onCommand(obey: (command: Command) => void): void {
  // Android's WebView sends its messages to the document without bubbling, and iOS's to the window. Capturing gets both.
  window.addEventListener(
    'message',
    ({ source, origin, data }: MessageEvent<unknown>) => {
      const fromApp = !inFrame || (source === window.parent && origin === window.origin);
      if (fromApp && typeof data === 'string') obey(JSON.parse(data) as Command);
    },
    { capture: true },
  );
}
