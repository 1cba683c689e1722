import { askStorage, changeStorage } from '@/dev/storage';
import { DAY, MINUTE } from '@/domain/time';

import { factsOf } from './releases';

export const OLD_RELEASE = '0.1.0';
const { ids, madeAt } = factsOf(OLD_RELEASE);
/** Before any reading of the fixture's own. */
export const OLD_END = madeAt - 30 * DAY;

/** What `addOldReadings` writes, counting back from the newest. */
export const oldReading = (age: number) => ({ ts: OLD_END - (age + 1) * MINUTE, value: (age % 4001) / 8 });

/** Gives a channel of the fixture's device one-minute readings, and summaries, as 0.1 laid them out. */
export async function addOldReadings(env, slot: number, count: number) {
  const [{ no }] = await askStorage(env, `select no from devices where id = '${ids.device}'`);
  const series = Number(no) * 65_536 + slot;
  await changeStorage(
    env,
    `insert into readings
    with recursive ages (age) as (select cast(0 as bigint) union all select age + 1 from ages where age + 1 < ${count})
    select ${series}, ${OLD_END} - (age + 1) * ${MINUTE}, (age % 4001) / 8.0 from ages order by age desc;
    insert into summaries
    select series, 900000, ts / 900000 * 900000, count(*), sum(value), min(value), max(value), min(ts), 0, max(ts), 0
    from readings where series = ${series} and ts < ${OLD_END} group by 1, 3`,
  );
  return series;
}
