import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import * as materialIcons from '@mdi/js';
import { camelCase } from 'es-toolkit';
import { build, type BuildOptions, type Plugin } from 'esbuild';

import { BADGES } from '@/domain/devices/badge';
import { DEVICE_TYPES } from '@/domain/devices/schemas';
import { QUANTITIES } from '@/domain/measures/quantities';
import { USES } from '@/domain/sites/uses';
import { WEATHER_ICONS } from '@/map/protocol';

import { buildGround } from './buildGround';

export const MAP_PAGE = 'assets/generated/map.html';

/** The page may use what is inside it, and can reach nothing else. */
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; worker-src blob:; style-src 'unsafe-inline'; font-src data:; connect-src data:";

function iconPaths(): Record<string, string> {
  const worn = [BADGES, DEVICE_TYPES, QUANTITIES, USES].flatMap((table) => Object.values<{ icon: string }>(table));
  const names = [...worn.map(({ icon }) => icon), ...WEATHER_ICONS, 'map-marker'];
  return Object.fromEntries(
    names.map((name) => {
      const path: unknown = materialIcons[camelCase(`mdi-${name}`) as keyof typeof materialIcons];
      if (typeof path !== 'string') throw new Error(`There is no icon named ${name}`);
      return [name, path];
    }),
  );
}

/** The domain is pure. Saying so lets the bundler leave out the schemas that the page never uses, and zod with them. */
const pureDomain: Plugin = {
  name: 'pure-domain',
  setup(bundler) {
    bundler.onResolve({ filter: /\/schemas$/ }, async ({ path, pluginData, resolveDir, kind }) => {
      if (pluginData) return undefined;
      return { ...(await bundler.resolve(path, { resolveDir, kind, pluginData: true })), sideEffects: false };
    });
  },
};

async function bundle(entryPoint: string, { loader, define }: BuildOptions): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome100', 'safari16'],
    loader,
    define,
    plugins: [pureDomain],
  });
  return outputFiles[0].text;
}

/** One file that needs no network. The ground comes after the script, so that pins are drawn without waiting for it. */
export async function buildMap(): Promise<void> {
  const painter = await bundle('map/painter/paintWorker.ts', {
    loader: { '.woff2': 'binary' },
    define: { ICON_PATHS: JSON.stringify(iconPaths()) },
  });
  const script = await bundle('map/main.ts', { define: { PAINTER_SCRIPT: JSON.stringify(painter) } });
  const style = await bundle('map/page.css', { loader: { '.woff2': 'dataurl', '.png': 'empty' } });
  const ground = Object.entries(buildGround()).map(
    ([id, tile]) =>
      `<script type="application/json" id="${id}">${JSON.stringify(tile).replaceAll('<', '\\u003c')}</script>`,
  );
  mkdirSync(dirname(MAP_PAGE), { recursive: true });
  writeFileSync(
    MAP_PAGE,
    `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Map</title>
<style>${style}</style>
<div id="map" role="application" aria-label="Map. Arrow keys pan; plus and minus zoom."></div>
<div id="things" role="group" aria-label="On the map" aria-busy="true"></div>
<p id="failure" role="alert" hidden>The map cannot be drawn. The Sites and Alerts tabs still show every status.</p>
<footer role="none"><span id="scale"></span><span id="credits"></span></footer>
<script>${script}</script>
<div hidden>${ground.join('')}</div>
</html>`,
  );
}
