import { chunk } from 'es-toolkit';

import { channelsAfterAnswers, matchFields, MAX_DEVICES_ANSWERED, type Answer } from '@/domain/devices/questions';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { countOf } from '@/domain/measures/format';

import type { Edit } from '../estate/replica';
import { submit } from '../queue/sender';

export async function answerQuestions(devices: DeviceProfile[], answers: Answer[]): Promise<{ pending: boolean }> {
  let last = { pending: false };
  for (const part of chunk(devices, MAX_DEVICES_ANSWERED)) {
    const edits = part.map(({ id, channels }): Edit => ({
      kind: 'devices',
      id,
      patch: { channels: channelsAfterAnswers(channels, answers) },
    }));
    const label = `Match the fields of ${part.length === 1 ? part[0].name : countOf(part.length, 'device')}`;
    last = await submit(matchFields, { body: { ids: part.map(({ id }) => id), answers } }, { label, edits });
  }
  return last;
}
