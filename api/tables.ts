import type { AccountTables } from './accounts/tables';
import type { AlertTables } from './alerts/tables';
import type { DashboardTables } from './dashboards/tables';
import type { FileTables } from './files/tables';
import type { DeviceTables } from './fleet/tables';
import type { GroupTables } from './groups/tables';
import type { ReadingImportTables } from './imports/readings/tables';
import type { IntegrationTables } from './integrations/tables';
import type { LayerTables } from './layers/tables';
import type { MapTables } from './map/tables';
import type { SiteTables } from './places/tables';
import type { PlatformTables } from './platform/tables';
import type { ReadingTables } from './readings/tables';
import type { ReportTables } from './reports/tables';

export interface Tables
  extends
    AccountTables,
    AlertTables,
    DashboardTables,
    DeviceTables,
    FileTables,
    GroupTables,
    IntegrationTables,
    LayerTables,
    MapTables,
    PlatformTables,
    ReadingImportTables,
    ReadingTables,
    ReportTables,
    SiteTables {}
