import { core } from './001-core';
import { accounts } from './002-accounts';
import { alerts } from './003-alerts';
import { groups } from './004-groups';
import { devices } from './005-devices';
import { map } from './006-map';
import { layers } from './007-layers';
import { dashboards } from './008-dashboards';
import { reports } from './009-reports';
import { integrations } from './010-integrations';
import { blocks } from './011-blocks';
import { plans } from './012-plans';
import { ruleLimits } from './013-rule-limits';
import { invitations } from './014-invitations';
import { messages } from './015-messages';
import { notifying } from './016-notifying';
import { lines } from './017-lines';
import { ruleMarks } from './018-rule-marks';
import { calculations } from './019-calculations';
import { mqtt } from './020-mqtt';
import { readingImports } from './021-reading-imports';
import { ownAccounts } from './022-own-accounts';
import { revisions } from './023-revisions';
import { dailySummaries } from './024-daily-summaries';

/**
 * SQL that both engines accept, run in the order of the names. A statement ends with a semicolon at the end of a line,
 * `without rowid` is dropped for PostgreSQL, and `[postgres: ...]` for SQLite. A migration that has been released is
 * never edited.
 */
export const MIGRATIONS: Record<string, string> = {
  '001-core': core,
  '002-accounts': accounts,
  '003-alerts': alerts,
  '004-groups': groups,
  '005-devices': devices,
  '006-map': map,
  '007-layers': layers,
  '008-dashboards': dashboards,
  '009-reports': reports,
  '010-integrations': integrations,
  '011-blocks': blocks,
  '012-plans': plans,
  '013-rule-limits': ruleLimits,
  '014-invitations': invitations,
  '015-messages': messages,
  '016-notifying': notifying,
  '017-lines': lines,
  '018-rule-marks': ruleMarks,
  '019-calculations': calculations,
  '020-mqtt': mqtt,
  '021-reading-imports': readingImports,
  '022-own-accounts': ownAccounts,
  '023-revisions': revisions,
  '024-daily-summaries': dailySummaries,
};
