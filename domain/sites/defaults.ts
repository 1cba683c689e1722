import lookUpTimeZone from '@photostructure/tz-lookup';

import type { Position } from '../devices/view';
import type { Site } from './schemas';

type OwnSite = Omit<Site, 'shared_by'>;

export function timeZoneAt({ lat, lon }: Position): string {
  return lookUpTimeZone(lat, lon);
}

/** A new site with its defaults, as the server stores it and as the app shows it meanwhile. */
export function completeSite(fields: Partial<OwnSite> & Pick<Site, 'id' | 'org_id' | 'name' | 'lat' | 'lon'>): OwnSite {
  return {
    ...fields,
    project_id: fields.project_id ?? null,
    location_label: fields.location_label ?? '',
    use: fields.use ?? 'agriculture',
    timezone: fields.timezone ?? timeZoneAt(fields),
    notes: fields.notes ?? '',
    external_id: fields.external_id || null,
  };
}
