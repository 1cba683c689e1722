import { core } from './001-core';
import { accounts } from './002-accounts';
import { alerts } from './003-alerts';
import { groups } from './004-groups';
import { devices } from './005-devices';
import { imports } from './006-imports';
import { map } from './007-map';
import { layers } from './008-layers';
import { dashboards } from './009-dashboards';
import { reports } from './010-reports';
import { integrations } from './011-integrations';

/**
 * SQL that both engines accept, run in the order of the names. A statement ends with a semicolon at the end of a line,
 * and `without rowid` is dropped for PostgreSQL. A migration that has been released is never edited.
 */
export const MIGRATIONS: Record<string, string> = {
  '001-core': core,
  '002-accounts': accounts,
  '003-alerts': alerts,
  '004-groups': groups,
  '005-devices': devices,
  '006-imports': imports,
  '007-map': map,
  '008-layers': layers,
  '009-dashboards': dashboards,
  '010-reports': reports,
  '011-integrations': integrations,
};
