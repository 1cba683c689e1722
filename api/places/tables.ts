import type { Generated } from 'kysely';

import type { Flag } from '@/api/platform/tables';
import type { Line } from '@/domain/lines/schemas';
import type { Area, Project, Site } from '@/domain/sites/schemas';

/** Together these give the order in which rows were made, by which an import pairs repeated names. */
interface Made {
  created_at: number;
  import_order: Generated<number>;
}

export interface SiteTables {
  projects: Project;
  sites: Omit<Site, 'shared_by'> & Made;
  areas: Omit<Area, 'geometry' | 'circle'> & Made & { org_id: string; geometry: string; circle: string | null };
  lines: Omit<Line, 'geometry'> & Made & { org_id: string; geometry: string };
  activity: {
    id: string;
    org_id: string;
    site_id: string;
    user_id: string | null;
    by_deleted_user: Generated<Flag>;
    at: number;
    text: string;
  };
}
