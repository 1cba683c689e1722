import type { Site } from './schemas';

export type OwnSite = Omit<Site, 'shared_by'>;

/** A new site with its defaults, as the server stores it and as the app shows it meanwhile. */
export function completeSite(
  fields: Partial<OwnSite> & Pick<Site, 'id' | 'org_id' | 'name' | 'lat' | 'lon' | 'timezone'>,
): OwnSite {
  return {
    ...fields,
    project_id: fields.project_id ?? null,
    location_label: fields.location_label ?? '',
    use: fields.use ?? 'agriculture',
    notes: fields.notes ?? '',
    external_id: fields.external_id || null,
    elevation_m: fields.elevation_m ?? null,
    season_start: fields.season_start ?? null,
    water_allocation_m3: fields.water_allocation_m3 ?? null,
  };
}
