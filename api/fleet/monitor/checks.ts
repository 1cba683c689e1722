import { scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';
import { followClockBack } from '@/domain/monitor/edits';

import { withMonitors } from './monitors';
import { DEVICE_CHECK } from './save';

/** Looks at devices whose deadline has come: gone silent, a duration passed, a channel gone blind. */
export function deviceChecks({ database }: Services): JobHandler {
  return {
    kind: DEVICE_CHECK,
    batchSize: 1000,
    async afterSetback(tx) {
      const devices = await tx.db.selectFrom('devices').select('id').execute();
      await scheduleJobs(
        tx,
        DEVICE_CHECK,
        devices.map(({ id }) => ({ key: id, due_at: tx.now })),
      );
    },
    run: (jobs) =>
      database.write((tx) =>
        withMonitors(
          tx,
          jobs.map(({ key }) => key),
          (monitors) => {
            for (const monitor of monitors) {
              monitor.state.check_at = undefined;
              followClockBack(monitor, tx.now);
            }
          },
        ),
      ),
  };
}
