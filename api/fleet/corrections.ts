import type { SelectQueryBuilder } from 'kysely';

import type { Db } from '@/api/platform/database/types';
import type { Scope } from '@/api/platform/scope';
import type { CorrectionRow } from '@/api/readings/tables';
import type { Tables } from '@/api/tables';
import type { Correction } from '@/domain/corrections/calls';
import { channelIdOf } from '@/domain/devices/channelId';
import { toIso } from '@/domain/time';

import { devicesIn } from './select';

export function selectCorrections(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'devices' | 'corrections', CorrectionRow> {
  return devicesIn(db, scope).innerJoin('corrections', 'corrections.device_id', 'devices.id').selectAll('corrections');
}

export function toCorrection(row: CorrectionRow): Correction {
  return {
    id: row.id,
    channel_id: channelIdOf(row.device_id, row.slot),
    from: toIso(row.from_ts),
    to: toIso(row.to_ts),
    action: row.action,
    amount: row.action === 'exclude' || row.action === 'convert' ? null : row.amount,
    reason: row.reason,
    created_at: toIso(row.created_at),
  };
}
