import type { DeviceMonitor } from '@/api/monitor/types';
import { insertMany } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import { toFlag } from '@/api/platform/tables';

/** Writes the alerts that the engine opened and resolved. The devices are locked by the caller. */
export async function recordAlertEvents(tx: Tx, monitors: DeviceMonitor[]): Promise<void> {
  for (const { config, events } of monitors) {
    for (const event of events) {
      if (event.type === 'opened') {
        const rule = await tx.db
          .selectFrom('rules')
          .select(['slot', 'name', 'condition', 'threshold', 'severity', 'notify'])
          .where('id', '=', event.rule_id)
          .executeTakeFirstOrThrow();
        const { notify, ...copied } = rule;
        await insertMany(tx, 'alerts', [
          {
            ...copied,
            id: event.alert_id,
            org_id: config.org_id,
            device_id: config.id,
            rule_id: event.rule_id,
            widget: toFlag(notify.includes('widget')),
            state: 'active',
            opened_at: event.at,
            value: event.value,
          },
        ]);
      } else if (event.type === 'resolved') {
        await tx.db
          .updateTable('alerts')
          .set({ state: 'resolved', resolved_at: event.at, snooze_until: null })
          .where('id', '=', event.alert_id)
          .execute();
      } else continue;
      tx.announce({ topic: 'alerts', org_id: config.org_id, ids: [event.alert_id] });
    }
  }
}
