import type { ViewKind, Visibility } from '@/domain/dashboards/schemas';
import type { Category } from '@/domain/graphs/annotations';

/** A dashboard, or a saved graph, which is kept as a single line widget. */
export interface ViewRow {
  id: string;
  org_id: string;
  owner_id: string | null;
  kind: ViewKind;
  name: string;
  visibility: Visibility;
  widgets: string;
  created_at: number;
}

/** With neither a site nor a device, it applies to the whole organisation. */
export interface AnnotationRow {
  id: string;
  org_id: string;
  site_id: string | null;
  device_id: string | null;
  start_ts: number;
  end_ts: number | null;
  text: string;
  category: Category;
  author_id: string | null;
}

export interface DashboardTables {
  views: ViewRow;
  annotations: AnnotationRow;
}
