// A phone's bundle holds every screen. See the web twin.

import * as deferredScreens from './deferredScreens';

const screens = { ...deferredScreens };

export async function loadDeferredScreens(): Promise<boolean> {
  return true;
}

export function deferred<Name extends keyof typeof screens>(name: Name): (typeof screens)[Name] {
  return screens[name];
}
