// The legend of the pins, drawn by the map page itself.
import { pathToFileURL } from 'node:url';

import type { Browser } from '@playwright/test';

import type { Badge } from '@/domain/devices/badge';
import type { Status } from '@/domain/devices/status';
import { appearanceCode, type Command, type PinRow, type SiteRow } from '@/map/protocol';
import { MAP_PAGE } from '@/scripts/buildMap';

import { openPage, pathOf, settle } from './screenshots';

const VIEWPORT = { width: 400, height: 400 };
const CLIP = { x: 168, y: 170, width: 64, height: 58 };
/** Off the lines of the map's grid. */
const CENTRE = { lat: -34.2153, lon: 142.0207 };
const ZOOMS = { pins: 16, site: 6 };

interface Example {
  pins: [Status, Badge?][];
  stored?: true;
  tankLevel?: number;
  zoom?: keyof typeof ZOOMS;
}

const MIXED: Example['pins'] = [
  ['alarm', 'alarm'],
  ['warning', 'warning'],
  ['offline', 'offline'],
  ...Array<[Status]>(12).fill(['ok']),
];

const EXAMPLES: Record<string, Example> = {
  ok: { pins: [['ok']] },
  warning: { pins: [['warning', 'warning']] },
  alarm: { pins: [['alarm', 'alarm']] },
  acknowledged: { pins: [['alarm', 'acknowledged']] },
  snoozed: { pins: [['alarm', 'snoozed']] },
  offline: { pins: [['offline', 'offline']] },
  'offline-alarm': { pins: [['offline', 'alarm']] },
  awaiting: { pins: [['offline', 'awaiting']] },
  'no-data': { pins: [['ok', 'no_data']] },
  maintenance: { pins: [['ok', 'maintenance']] },
  stored: { pins: [['ok']], stored: true },
  tank: { pins: [['ok']], tankLevel: 0.6 },
  cluster: { pins: MIXED },
  site: { pins: MIXED, zoom: 'site' },
};

function commandsFor({ pins, stored, tankLevel, zoom = 'pins' }: Example): Command[] {
  const { lat, lon } = CENTRE;
  const site: SiteRow = ['site', lat, lon, '', 'agriculture'];
  const rows = pins.map(([status, badge = null], slot): PinRow => {
    const appearance = appearanceCode({ status, badge, alert_level: status === 'offline' ? 'ok' : status });
    return [slot, appearance, null, lat, lon, 'water-percent', String(slot)];
  });
  return [
    { type: 'options', options: { live: !stored } },
    { type: 'batch', batch: { reset: true, sites: [site], pins: [['site', rows]] } },
    { type: 'batch', batch: { labels: tankLevel ? [['0', '', '', false, tankLevel]] : [] } },
    { type: 'camera', move: { to: 'view', view: { ...CENTRE, zoom: ZOOMS[zoom] } }, animate: false },
  ];
}

export async function picturePins(browser: Browser): Promise<void> {
  const page = await openPage(browser, { viewport: VIEWPORT, deviceScaleFactor: 2 });
  await page.goto(pathToFileURL(MAP_PAGE).href);
  for (const [name, example] of Object.entries(EXAMPLES)) {
    for (const command of commandsFor(example))
      await page.evaluate((message) => window.postMessage(message, '*'), JSON.stringify(command));
    await settle(page);
    await page.screenshot({ path: pathOf(`pins/${name}`), clip: CLIP, quality: 90 });
  }
  await page.close();
}
