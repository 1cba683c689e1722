import type { Flag } from '@/api/platform/tables';

export interface MapViewRow {
  id: string;
  org_id: string;
  owner_id: string;
  name: string;
  shared: Flag;
  /** The camera, filters and quantity, as JSON. */
  settings: string;
}

export interface MapTables {
  map_views: MapViewRow;
}
