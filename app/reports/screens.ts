import type { ViewKind } from '@/domain/dashboards/schemas';
import type { RangeParams } from '@/domain/graphs/ranges';

import type { ScreenList } from '../navigation/screenList';
import { ExportAllScreen, ExportScreen, ExportViewScreen } from './ExportScreen';
import { ReportEditorScreen } from './ReportEditorScreen';
import { ReportScreen } from './ReportScreen';
import { ReportsScreen } from './ReportsScreen';

declare module '@/constants/screens' {
  interface ScreenParams {
    Report: { id: string };
    ReportEditor: { id?: string; sourceType?: ViewKind; sourceId?: string; name?: string } | undefined;
    ExportAll: undefined;
    ExportView: { sourceType: ViewKind; sourceId: string } & RangeParams;
  }
}

export const reportScreens: ScreenList = {
  Reports: { component: ReportsScreen, path: 'reports' },
  Report: { component: ReportScreen, path: 'report/:id' },
  ReportEditor: { component: ReportEditorScreen, path: 'edit-report', role: 'operator' },
  Export: { component: ExportScreen, path: 'export' },
  ExportAll: { component: ExportAllScreen, path: 'export-all', role: 'admin' },
  ExportView: { component: ExportViewScreen, path: 'export/:sourceType/:sourceId' },
};
