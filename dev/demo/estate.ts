import { groupBy } from 'es-toolkit';

import type { NotificationPolicy } from '@/domain/alerts/schemas';
import { createDevice } from '@/domain/devices/calls';
import { createGroup, createGroupRule } from '@/domain/groups/calls';
import { createArea, createProject, createSite } from '@/domain/sites/calls';
import { toIso } from '@/domain/time';

import type { Client } from '../client';
import { SITES } from './district';
import { equipmentOf } from './equipment';
import { PATIENT_INTERVAL_S, seasonBegan } from './history';
import { addLines } from './lines';
import { positionAt, shapeAt } from './plans';
import { simulate, traitOf, type SimulatedDevice } from './simulator';

const ALLOCATION_M3_A_FIELD = 180_000;
const ALL_AREAS = SITES.flatMap((site) => site.areas);

/** Adds the projects, sites, areas and devices of the district. */
export async function addEstate(
  admin: Client,
  policy: NotificationPolicy,
  startedAt: number,
): Promise<SimulatedDevice[]> {
  const devices: SimulatedDevice[] = [];
  for (const [projectName, sites] of Object.entries(groupBy(SITES, (site) => site.project))) {
    const { id: projectId } = await admin.call(createProject, { name: projectName });
    for (const site of sites) {
      const { areas, turn, project, ...fields } = site;
      const valves = areas.flatMap((area) => area.devices).filter(({ model }) => model === 'irrigation_valve');
      const { id: siteId } = await admin.call(createSite, {
        ...fields,
        project_id: projectId,
        elevation_m: 50,
        season_start: toIso(seasonBegan(startedAt)).slice(5, 10),
        water_allocation_m3: valves.length * ALLOCATION_M3_A_FIELD || null,
      });
      await addLines(admin, site, siteId);
      for (const area of areas) {
        const { name, purpose, shape, devices: plans } = area;
        const fieldTrait = traitOf(ALL_AREAS.indexOf(area));
        await admin.call(createArea, { site_id: siteId, name, purpose, ...shapeAt(site, shape) });
        for (const plan of plans) {
          const position = positionAt(site, plan.spot);
          const equipment = equipmentOf(plan.model, fieldTrait);
          const trait = traitOf(devices.length);
          const device = await admin.call(createDevice, {
            ...position,
            name: plan.name,
            site_id: siteId,
            template_id: equipment.templateId,
            channels: equipment.channels,
            rules: equipment.rules,
            expected_interval_s: PATIENT_INTERVAL_S,
            external_id: `RB-${1001 + devices.length}`,
            tags: site.use === 'agriculture' && plan.model === 'soil_probe' ? [purpose.toLowerCase()] : [],
            audience: policy,
          });
          devices.push(
            simulate(device, { serverUrl: admin.url, startedAt, plan, position, equipment, trait, fieldTrait }),
          );
        }
      }
    }
  }
  return devices;
}

export async function addGroups(admin: Client, policy: NotificationPolicy, devices: SimulatedDevice[]): Promise<void> {
  await admin.call(createGroup, { name: 'Frost watch', filter: { types: ['weather_station'] } });
  await admin.call(createGroup, { name: 'All pumps', filter: { types: ['pump'] } });
  const waterPoints = devices.filter(({ name }) => /^(Ridge|Saltbush) /.test(name));
  await admin.call(createGroup, { name: 'Monday water run', device_ids: waterPoints.map(({ id }) => id) });
  const probes = await admin.call(createGroup, { name: 'Almond probes', filter: { tags: ['almonds'] } });
  await admin.call(createGroupRule, {
    ...policy,
    group_id: probes.id,
    name: 'Low battery',
    quantity: 'battery_level',
    condition: 'below',
    threshold: 25,
    duration_s: 3600,
    severity: 'warning',
  });
}
