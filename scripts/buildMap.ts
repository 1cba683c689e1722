import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { mapValues } from 'es-toolkit';
import { build, type BuildOptions, type Plugin } from 'esbuild';

import { BADGES } from '@/domain/devices/badge';
import { DEVICE_TYPES } from '@/domain/devices/schemas';
import { QUANTITIES } from '@/domain/measures/quantities';
import { USES } from '@/domain/sites/uses';
import { WEATHER_ICONS } from '@/map/protocol';

import { buildBaseMap } from './buildBaseMap';
import { FACES, fontFile } from './buildFonts';
import { iconPaths } from './buildIcons';

export const MAP_FOLDER = 'assets/generated/map';
export const MAP_PAGE = join(MAP_FOLDER, 'map.html');
export const BASE_MAP_FOLDER = join(MAP_FOLDER, 'basemap');
const WEB_MAP_PAGE = join(MAP_FOLDER, 'map-web.html');

/** The page may use what is inside it, and can reach no other host. */
const POLICY = "default-src 'none'; script-src 'unsafe-inline'; worker-src blob:; style-src 'unsafe-inline'";

function markerIcons(): Record<string, string> {
  const worn = [BADGES, DEVICE_TYPES, QUANTITIES, USES].flatMap((table) => Object.values<{ icon: string }>(table));
  return iconPaths([...worn.map(({ icon }) => icon), ...WEATHER_ICONS, 'map-marker']);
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

function pageWith(style: string, script: string, connectTo: string, data = ''): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}; connect-src ${connectTo}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Map</title>
<style>${style}</style>
<div id="map" role="application" aria-label="Map. Arrow keys pan; plus and minus zoom."></div>
<div id="features" role="group" aria-label="On the map" aria-busy="true"></div>
<p id="failure" role="alert" hidden>The map cannot be drawn. The Sites and Alerts tabs still show every status.</p>
<footer role="none"><span id="scale"></span><span id="credits"></span></footer>
<script>${script}</script>
<div hidden>${data}</div>
</html>`;
}

/**
 * Builds the page twice. The phones' needs no network, and holds the base map after its script. The web app's fetches
 * fonts and base map from its own server. Both draw the pins without waiting for it.
 */
export async function buildMap(): Promise<void> {
  const painter = await bundle('map/painter/paintWorker.ts', { define: { ICON_PATHS: JSON.stringify(markerIcons()) } });
  const style = await bundle('map/page.css', { loader: { '.png': 'empty' } });
  const scriptFor = (baseMapUrl: string | null, fontUrls: Record<string, string>): Promise<string> => {
    const constants = { PAINTER_SCRIPT: painter, BASE_MAP_URL: baseMapUrl, FONT_URLS: fontUrls };
    return bundle('map/main.ts', { define: mapValues(constants, (value) => JSON.stringify(value)) });
  };
  const fonts = mapValues(FACES, (face) => fontFile(face, 'latin'));
  const inlineFonts = mapValues(fonts, ({ content }) => `data:font/woff2;base64,${content.toString('base64')}`);
  const servedFonts = mapValues(fonts, ({ path }) => `/app/${path}`);
  const files = Object.entries(buildBaseMap()).map(([name, file]) => ({ name, json: JSON.stringify(file) }));
  const elements = files
    .map(
      ({ name, json }) =>
        `<script type="application/json" id="basemap-${name}">${json.replaceAll('<', '\\u003c')}</script>`,
    )
    .join('');
  // A hash in their names lets browsers cache the files for good.
  const ending = `${createHash('md5').update(elements).digest('hex')}.json`;

  mkdirSync(BASE_MAP_FOLDER, { recursive: true });
  for (const { name, json } of files) writeFileSync(join(BASE_MAP_FOLDER, `${name}.${ending}`), json);
  writeFileSync(MAP_PAGE, pageWith(style, await scriptFor(null, inlineFonts), 'data:', elements));
  writeFileSync(
    WEB_MAP_PAGE,
    pageWith(style, await scriptFor(`/app/basemap/*.${ending}`, servedFonts), "data: 'self'"),
  );
}
