import { createLine } from '@/domain/lines/calls';
import type { LineKind } from '@/domain/lines/kinds';

import type { Client } from '../client';
import { positionAt, type SitePlan } from './plans';

/** By site name. Points are metres along and across the site's grid. */
const LINES: Partial<Record<string, [name: string, kind: LineKind, points: string][]>> = {
  'Home Orchard': [
    ['Orchard main', 'pipe', '230,-250 90,-150 -15,-150 -15,5 -515,5 -515,-160 -630,-160'],
    ['Pivot main', 'pipe', '90,-150 230,200'],
    ['Shed track', 'track', '520,-200 480,-370 -980,-370'],
  ],
  'Billabong Wetland': [
    ['Inlet channel', 'channel', '-620,900 -450,760 -350,500'],
    ['Outlet channel', 'channel', '170,-530 420,-620 640,-820'],
  ],
  'Weir Reach': [
    ['Box Creek', 'creek', '620,560 480,400 520,240 440,50'],
    ['Levee track', 'track', '-720,-110 -380,-240 0,-200 340,-280 720,-180'],
  ],
  'River Pump Station': [
    ['North delivery', 'pipe', '-80,40 -75,-38 -75,-130'],
    ['South delivery', 'pipe', '27,40 -5,-38 -5,-130'],
  ],
  'Back Country': [
    ['Main track', 'track', '200,-2150 100,-1200 -50,0 -50,900 -700,1650'],
    ['Woolshed track', 'track', '100,-1200 -1200,-1250 -1900,-800'],
    ['Saltbush track', 'track', '-50,900 700,1150 1200,1400'],
    ['Ridge pipeline', 'pipe', '-2400,600 -1700,1500 -700,700'],
    ['Saltbush pipeline', 'pipe', '600,700 1300,1500 2200,700'],
    ['Holding fence', 'fence', '-2400,-1000 -1700,-1000 -1700,-1950'],
    ['Sandy Creek', 'creek', '-3300,-350 -2300,-200 -1300,-500 -500,-750 500,-700 1400,-450 2300,-550 3100,-900'],
  ],
};

export async function addLines(admin: Client, site: SitePlan, siteId: string): Promise<void> {
  for (const [name, kind, points] of LINES[site.name] ?? []) {
    const coordinates = points.split(' ').map((point): [number, number] => {
      const [x, y] = point.split(',').map(Number);
      const { lat, lon } = positionAt(site, [x, y]);
      return [lon, lat];
    });
    await admin.call(createLine, { site_id: siteId, name, kind, geometry: { type: 'LineString', coordinates } });
  }
}
