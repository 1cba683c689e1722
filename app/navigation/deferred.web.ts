// A first visit fetches only the sign-in screens and the map. The others follow in one file, once the pins are drawn
// or as soon as one of them is opened.

import { createElement, useState, type ComponentType, type ReactNode } from 'react';

import type * as DeferredScreens from './deferredScreens';
import { ScreenDownload } from './ScreenDownload';

type Screens = typeof DeferredScreens;

let screens: Screens | undefined;

/** False when the signal failed. It can then be called again. */
export async function loadDeferredScreens(): Promise<boolean> {
  if (screens) return true;
  try {
    screens = await import('./deferredScreens');
  } catch {
    return false;
  }
  // The worker stores the whole app, so any sooner it would take the connection from the map.
  // Browsers offer one only over HTTPS and on localhost.
  if (!__DEV__) void navigator.serviceWorker?.register('/app/service-worker.js').catch(() => {});
  return true;
}

export function deferred<Name extends keyof Screens>(name: Name): Screens[Name] {
  return function DeferredScreen(props: object): ReactNode {
    const [loaded, setLoaded] = useState(screens);
    return loaded
      ? createElement(loaded[name] as ComponentType, props)
      : createElement(ScreenDownload, { download: loadDeferredScreens, onDone: () => setLoaded(screens) });
  } as Screens[Name];
}
