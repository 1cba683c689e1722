import type { ViewKind } from '@/domain/dashboards/schemas';
import type { RangeParams } from '@/domain/graphs/ranges';

import { deferred } from '../navigation/deferred';
import type { ScreenList } from '../navigation/screenList';

declare module '@/constants/screens' {
  interface ScreenParams {
    Report: { id: string };
    ReportEditor: { id?: string; sourceType?: ViewKind; sourceId?: string; name?: string } | undefined;
    ExportAll: undefined;
    ExportView: { sourceType: ViewKind; sourceId: string } & RangeParams;
  }
}

export const reportScreens: ScreenList = {
  Reports: { component: deferred('ReportsScreen'), path: 'reports' },
  Report: { component: deferred('ReportScreen'), path: 'report/:id' },
  ReportEditor: { component: deferred('ReportEditorScreen'), path: 'edit-report', role: 'operator' },
  Export: { component: deferred('ExportScreen'), path: 'export' },
  ExportAll: { component: deferred('ExportAllScreen'), path: 'export-all', role: 'admin' },
  ExportView: { component: deferred('ExportViewScreen'), path: 'export/:sourceType/:sourceId' },
};
