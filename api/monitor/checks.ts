import type { JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';

import { withMonitors } from './monitors';
import { DEVICE_CHECK } from './save';

/** Looks at devices whose deadline has come: gone silent, a duration passed, a channel gone blind. */
export function deviceChecks({ database }: Services): JobHandler {
  return {
    kind: DEVICE_CHECK,
    batchSize: 1000,
    run: (jobs) =>
      database.write((tx) =>
        withMonitors(
          tx,
          jobs.map(({ key }) => key),
          (monitors) => {
            for (const { state } of monitors) state.check_at = undefined;
          },
        ),
      ),
  };
}
