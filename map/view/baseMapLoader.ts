import { once, uniq } from 'es-toolkit';

import { SECOND } from '@/domain/time';

import { baseMapFileOf, baseTilesIn } from '../background/baseMapFormat';
import type { Frame } from '../frame';
import { element } from './notices';
import { painter } from './painter';

/** Where the web app's files of the base map are, with `*` for a file's name. Null in the page that holds them all. */
declare const BASE_MAP_URL: string | null;

const RETRY_AFTER = 30 * SECOND;
/** The rest of the world is stored once the first view has had the connection to itself. */
const STORE_AFTER = 5 * SECOND;

const pageParsed = new Promise((resolve) => document.addEventListener('DOMContentLoaded', resolve));
const requested = new Set<string>();
const loading = new Set<string>();

const storeForOfflineUse = once(() => {
  const askServiceWorker = async (): Promise<void> =>
    (await navigator.serviceWorker?.ready)?.active?.postMessage('store-optional-files');
  if (BASE_MAP_URL) setTimeout(askServiceWorker, STORE_AFTER);
});

async function readFile(name: string): Promise<string> {
  if (BASE_MAP_URL) {
    const response = await fetch(BASE_MAP_URL.replace('*', name));
    return response.text();
  }
  await pageParsed;
  const holder = element(`basemap-${name}`);
  holder.remove();
  return holder.textContent;
}

async function load(name: string): Promise<void> {
  requested.add(name);
  loading.add(name);
  try {
    await painter.addBaseMapFile(name, await readFile(name));
  } catch {
    // The signal may come back.
    setTimeout(() => requested.delete(name), RETRY_AFTER);
  }
  loading.delete(name);
}

/** Brings the painter the files that a frame needs. True while some are on their way. */
export function loadBaseMap(frame: Frame, onLoaded: () => void): boolean {
  const names = uniq(baseTilesIn(frame).map(baseMapFileOf));
  for (const name of names) if (!requested.has(name)) void load(name).then(onLoaded);
  const waiting = names.some((name) => loading.has(name));
  if (!waiting) storeForOfflineUse();
  return waiting;
}
